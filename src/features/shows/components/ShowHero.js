import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../ui/AppText';
import Artwork from '../../../ui/artwork/Artwork';
import Hero from '../../../ui/Hero';
import { spacing } from '../../../ui/theme';
import { formatShowCaption } from '../../catalog/catalogText';
import HeroTitle from '../../catalog/components/HeroTitle';
import LocationPicture from '../../catalog/components/LocationPicture';
import ShowPoster from '../../catalog/components/ShowPoster';
import { getFeaturedLinks } from '../getFeaturedLinks';
import { formatGenres } from '../showText';

const HERO_HEIGHT = 320;
const POSTER_WIDTH = 104;

function Backdrop({ show, linksQuery: { data: links, error } }) {
  if (links?.length > 0) {
    return <LocationPicture location={getFeaturedLinks(links)[0].location} style={styles.fill} />;
  }
  return (links || error) && <Artwork scene="studio" seed={show.id} style={styles.fill} />;
}

/** The poster and title, over a picture of the show's best-known location. */
export default function ShowHero({ show, linksQuery }) {
  const { t } = useTranslation();
  return (
    <Hero height={HERO_HEIGHT} picture={<Backdrop show={show} linksQuery={linksQuery} />}>
      <View style={styles.row}>
        <ShowPoster show={show} width={POSTER_WIDTH} />
        <View style={styles.text}>
          <HeroTitle text={show.title} inset={POSTER_WIDTH + spacing.lg} />
          <AppText variant="secondary" color="body">
            {formatShowCaption(t, show)}
          </AppText>
          {show.genres.length > 0 && (
            <AppText variant="secondary">{formatGenres(t, show.genres)}</AppText>
          )}
        </View>
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.lg },
  text: { flex: 1, gap: spacing.xs },
});
