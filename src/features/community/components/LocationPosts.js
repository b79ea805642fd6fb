import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../sync/hooks';
import Button from '../../../ui/Button';
import ErrorNotice from '../../../ui/ErrorNotice';
import Section from '../../../ui/Section';
import { useFeed } from '../hooks/useFeed';
import { getLocationFilters } from '../services/feedFilters';
import FeedPost from './FeedPost';
import RatingSummary from './RatingSummary';

const PREVIEW_POST_COUNT = 3;

/** The section of Location detail with its rating and its latest posts. */
export default function LocationPosts({ location: { id: locationId } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const filters = useMemo(() => getLocationFilters(locationId), [locationId]);
  const feed = useFeed(`location-previews/${locationId}`, filters, PREVIEW_POST_COUNT);
  const openFeed = () => navigation.navigate('LocationFeed', { locationId });
  const { newPosts, hasOwnNewPost, showNewPosts } = feed;

  useEffect(() => {
    if (hasOwnNewPost) {
      showNewPosts();
    }
  }, [hasOwnNewPost, showNewPosts]);

  return (
    <Section
      title={t('community.location.title')}
      actionLabel={t('community.location.seeAll')}
      onAction={feed.hasNextPage ? openFeed : undefined}
    >
      <RatingSummary locationId={locationId} />
      {newPosts.length > 0 && (
        <Button variant="link" label={t('community.feed.newPosts')} onPress={showNewPosts} />
      )}
      {feed.posts?.map((post) => (
        <FeedPost
          key={post.id}
          post={post}
          showsLocation={false}
          author={feed.authors[post.author_id]}
        />
      ))}
      {isOnline && <ErrorNotice error={feed.error} onRetry={feed.refetch} />}
    </Section>
  );
}
