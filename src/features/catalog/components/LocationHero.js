import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../ui/AppText';
import Hero from '../../../ui/Hero';
import PhotoCarousel from '../../../ui/photos/PhotoCarousel';
import PhotoCounter from '../../../ui/photos/PhotoCounter';
import { usePhotoCredit } from '../../../ui/photos/usePhotoCredit';
import { spacing } from '../../../ui/theme';
import { getLocationScene } from '../getLocationScene';
import { useLocationCaption } from '../hooks/useLocationCaption';
import HeroTitle from './HeroTitle';
import LocationPicture from './LocationPicture';

const HERO_HEIGHT = 330;

/** The carousel, name and caption at the top of a location's page. */
export default function LocationHero({ location }) {
  const caption = useLocationCaption(location, { hasCountry: true });
  const [photoIndex, setPhotoIndex] = useState(0);
  const photos = location.photos.map((url, index) => ({
    url,
    credit: location.photo_credits[index],
    scene: getLocationScene(location),
  }));
  const { creditText, onPhotoLoad } = usePhotoCredit(photos[photoIndex]);
  const picture =
    photos.length > 0 ? (
      <PhotoCarousel
        photos={photos}
        onIndexChange={setPhotoIndex}
        onPhotoLoad={onPhotoLoad}
        style={styles.fill}
      />
    ) : (
      <LocationPicture location={location} style={styles.fill} />
    );
  return (
    <Hero picture={picture} height={HERO_HEIGHT}>
      <View style={styles.row}>
        <HeroTitle text={location.name} style={styles.fill} />
        <PhotoCounter index={photoIndex} photoCount={photos.length} style={styles.counter} />
      </View>
      <View style={styles.captions}>
        <AppText variant="secondary" color="body">
          {caption}
        </AppText>
        {creditText && (
          <AppText variant="caption" numberOfLines={1}>
            {creditText}
          </AppText>
        )}
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  counter: { marginBottom: 6 },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: 2,
  },
});
