import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n/useFormatters';
import AppText from '../../../ui/AppText';
import Avatar from '../../../ui/Avatar';
import Button from '../../../ui/Button';
import { spacing } from '../../../ui/theme';
import { getDisplayName } from '../getDisplayName';
import { useIsBlockedBy } from '../hooks/useIsBlockedBy';
import FollowButton from './FollowButton';
import ProfileStats from './ProfileStats';

export default function ProfileHeader({ profile, isOwn }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const isBlockedBy = useIsBlockedBy(profile.id);

  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        <Avatar name={profile.display_name} url={profile.avatar_url} size={72} />
        <View style={styles.name}>
          <AppText role="heading" aria-level={2} variant="title">
            {getDisplayName(t, profile)}
          </AppText>
          <AppText variant="secondary">
            {t('community.profile.joined', { date: formatDate(profile.created_at) })}
          </AppText>
        </View>
      </View>
      {Boolean(profile.bio) && <AppText>{profile.bio}</AppText>}
      <ProfileStats profile={profile} />
      {isOwn ? (
        <Button
          variant="secondary"
          label={t('community.profile.edit')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      ) : (
        <FollowButton profileId={profile.id} />
      )}
      {isBlockedBy && (
        <AppText variant="secondary" align="center">
          {t('community.follow.unavailable')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  name: { flex: 1, gap: 2 },
});
