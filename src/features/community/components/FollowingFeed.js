import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectIsCollectionLoading } from '../../../sync/selectors';
import EmptyState from '../../../ui/EmptyState';
import Section from '../../../ui/Section';
import Skeleton from '../../../ui/Skeleton';
import { selectFollowedIds } from '../communitySelectors';
import { useFeed } from '../hooks/useFeed';
import { getAuthorFilters } from '../services/feedFilters';
import ComposeButton from './ComposeButton';
import FeedList from './FeedList';
import SuggestedProfiles from './SuggestedProfiles';

const SUGGESTION_COUNT = 8;

export default function FollowingFeed({ uid, onCompose }) {
  const { t } = useTranslation();
  const followedIds = useSelector(selectFollowedIds);
  const isLoading = useSelector((state) => selectIsCollectionLoading(state, 'follows'));
  const filters = useMemo(() => getAuthorFilters(followedIds), [followedIds]);
  const feed = useFeed(`following/${uid}`, filters);
  const suggestions = (
    <>
      <EmptyState scene="diner" palette="amber" message={t('community.feed.followingEmpty')} />
      <Section title={t('community.feed.suggestions')}>
        <SuggestedProfiles maxCount={SUGGESTION_COUNT} />
      </Section>
    </>
  );
  // The floating button would cover the Follow buttons of the suggestions.
  const hasComposeButton = feed.posts?.length !== 0;
  return (
    <>
      <FeedList
        feed={feed}
        insertsAtTop
        emptyState={isLoading ? <Skeleton hasPicture /> : suggestions}
      />
      {hasComposeButton && <ComposeButton onPress={onCompose} />}
    </>
  );
}
