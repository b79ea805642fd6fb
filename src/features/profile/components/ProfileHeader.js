import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../ui/AppText';
import Avatar from '../../../ui/Avatar';
import IconButton from '../../../ui/IconButton';
import { spacing } from '../../../ui/theme';
import { selectProfile } from '../../auth/accountSelectors';
import ProfileStats from '../../community/components/ProfileStats';

export default function ProfileHeader({ action }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useSelector(selectProfile);
  return (
    <>
      <View style={styles.identity}>
        <Avatar name={profile?.display_name} url={profile?.avatar_url} size={64} />
        <View style={styles.text}>
          <View style={styles.nameRow}>
            <AppText role="heading" variant="title" numberOfLines={2} style={styles.text}>
              {profile?.display_name || t('profile.tab')}
            </AppText>
            <IconButton
              icon="pencil"
              label={t('profile.edit')}
              onPress={() => navigation.navigate('EditProfile')}
            />
            {action}
          </View>
          {Boolean(profile?.bio) && (
            <AppText variant="secondary" numberOfLines={3}>
              {profile.bio}
            </AppText>
          )}
        </View>
      </View>
      {profile && (
        <ProfileStats profile={profile} onPostsPress={() => navigation.navigate('MyPosts')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.lg,
    gap: spacing.md,
  },
  text: { flex: 1, minWidth: 0 },
  // The negative margin aligns the last icon, not its touch target, with the gutter.
  nameRow: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
});
