import { MAX_FOLLOWING_COUNT } from '@setward/domain/community';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useRecords } from '../../../sync/hooks';
import { selectUid } from '../../../sync/userDataSlice';
import AppText from '../../../ui/AppText';
import ErrorNotice from '../../../ui/ErrorNotice';
import Notice from '../../../ui/Notice';
import Skeleton from '../../../ui/Skeleton';
import { spacing } from '../../../ui/theme';
import { selectBlockedIds } from '../communitySelectors';
import { POPULAR_PROFILES_SPEC } from '../communitySpecs';
import ProfileRow from './ProfileRow';

/** The most followed members who have posted. `maxCount` is optional. */
export default function SuggestedProfiles({ maxCount }) {
  const { t } = useTranslation();
  const uid = useSelector(selectUid);
  const blockedIds = useSelector(selectBlockedIds);
  const { data, error, refetch } = useRecords(POPULAR_PROFILES_SPEC);
  if (!data) {
    return error ? <ErrorNotice error={error} onRetry={refetch} /> : <Skeleton />;
  }
  const profiles = data
    .filter(({ id, post_count }) => post_count > 0 && id !== uid && !blockedIds.includes(id))
    .slice(0, maxCount);
  if (profiles.length === 0) {
    return <Notice message={t('community.feed.noSuggestions')} />;
  }
  return (
    <View style={styles.profiles}>
      {profiles.map((profile) => (
        <ProfileRow key={profile.id} profileId={profile.id} loadedProfile={profile} />
      ))}
      <AppText variant="caption" align="center">
        {t('community.follow.limitHint', { max: MAX_FOLLOWING_COUNT })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  profiles: { gap: spacing.sm },
});
