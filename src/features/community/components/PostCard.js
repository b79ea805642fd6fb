import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n/useFormatters';
import AppText from '../../../ui/AppText';
import Avatar from '../../../ui/Avatar';
import Card from '../../../ui/Card';
import { sizes, spacing, textVariants } from '../../../ui/theme';
import Touchable from '../../../ui/Touchable';
import { getDisplayName } from '../getDisplayName';
import PostBody from './PostBody';
import PostTags from './PostTags';

/**
 * Presents a post and reads nothing. `author` is its profile: undefined while loading, null when
 * deleted. `action` ends the header, and `children` follow it.
 */
export default function PostCard({ post, author, showsLocation = true, action, children }) {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const navigation = useNavigation();
  return (
    <Card role="article">
      <View style={styles.header}>
        <Touchable
          role="link"
          onPress={() => navigation.navigate('Profile', { profileId: post.author_id })}
          style={styles.author}
        >
          <Avatar name={author?.display_name} url={author?.avatar_url} />
          <View style={styles.byline}>
            <AppText variant="label" numberOfLines={1} style={styles.name}>
              {author !== undefined && getDisplayName(t, author)}
            </AppText>
            <AppText variant="secondary">
              {t(`community.post.byline.${post.kind}`)} · {formatTimeAgo(post.created_at)}
            </AppText>
          </View>
        </Touchable>
        {action}
      </View>
      {children}
      <PostBody post={post} />
      <PostTags location={showsLocation ? post.location : null} show={post.show} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginTop: -2, marginRight: -spacing.md },
  author: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  byline: { flex: 1 },
  name: { minHeight: textVariants.label.lineHeight },
});
