import { StyleSheet, View } from 'react-native';
import AppText from '../../../ui/AppText';
import PhotoCarousel from '../../../ui/photos/PhotoCarousel';
import { colors, radii, spacing } from '../../../ui/theme';
import { splitHeadline } from '../services/postText';
import ExpandableText from './ExpandableText';
import PhotoMosaic from './PhotoMosaic';
import Stars from './Stars';

/** A photo post leads with a large picture, a story with its text, a recommendation with stars. */
export default function PostBody({ post }) {
  const photos = post.photos.map((url) => ({ url }));

  if (post.kind === 'story') {
    const { headline, body } = splitHeadline(post.text);
    return (
      <>
        <View style={styles.story}>
          {headline && <AppText variant="title">{headline}</AppText>}
          <ExpandableText text={body} />
        </View>
        {photos.length > 0 && <PhotoMosaic photos={photos} />}
      </>
    );
  }
  return (
    <>
      {photos.length > 0 && (
        // The key resets the carousel's page when the list recycles the row.
        <PhotoCarousel key={post.id} photos={photos} style={styles[post.kind]} />
      )}
      {post.kind === 'recommendation' && <Stars rating={post.rating} />}
      <ExpandableText text={post.text} />
    </>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1.15, borderRadius: radii.thumbnail },
  recommendation: { aspectRatio: 1.72, borderRadius: radii.thumbnail },
  story: {
    gap: spacing.xs,
    marginVertical: spacing.xs,
    paddingLeft: spacing.md,
    borderLeftWidth: 2,
    borderLeftColor: colors.favorite,
  },
});
