import { MAX_FOLLOWING_COUNT } from '@setward/domain/community';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useRecords } from '../../../sync/hooks';
import { selectUid } from '../../../sync/userDataSlice';
import AppText from '../../../ui/AppText';
import EmptyState from '../../../ui/EmptyState';
import ErrorNotice from '../../../ui/ErrorNotice';
import Section from '../../../ui/Section';
import Skeleton from '../../../ui/Skeleton';
import { selectBlockedIds } from '../communitySelectors';
import { POPULAR_PROFILES_SPEC } from '../communitySpecs';
import ProfileRow from './ProfileRow';

const SUGGESTION_COUNT = 8;

/** The empty state of the Following feed: the most followed members who have posted. */
export default function SuggestedProfiles() {
  const { t } = useTranslation();
  const uid = useSelector(selectUid);
  const blockedIds = useSelector(selectBlockedIds);
  const { data, error, refetch } = useRecords(POPULAR_PROFILES_SPEC);
  const profiles = data
    ?.filter(({ id, post_count }) => post_count > 0 && id !== uid && !blockedIds.includes(id))
    .slice(0, SUGGESTION_COUNT);
  return (
    <>
      <EmptyState scene="diner" palette="amber" message={t('community.feed.followingEmpty')} />
      {!profiles && (error ? <ErrorNotice error={error} onRetry={refetch} /> : <Skeleton />)}
      {profiles?.length > 0 && (
        <Section title={t('community.feed.suggestions')}>
          {profiles.map((profile) => (
            <ProfileRow key={profile.id} profileId={profile.id} loadedProfile={profile} />
          ))}
          <AppText variant="caption" align="center">
            {t('community.follow.limitHint', { max: MAX_FOLLOWING_COUNT })}
          </AppText>
        </Section>
      )}
    </>
  );
}
