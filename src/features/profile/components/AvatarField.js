import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../../sync/hooks';
import Avatar from '../../../ui/Avatar';
import Button from '../../../ui/Button';
import Notice from '../../../ui/Notice';
import { spacing } from '../../../ui/theme';

/** `avatar` is the result of useAvatarEdit. */
export default function AvatarField({ avatar, displayName, disabled }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      <View style={styles.field}>
        <Avatar name={displayName} url={avatar.url} size={104} />
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            label={t(avatar.url ? 'profile.changePhoto' : 'profile.addPhoto')}
            isLoading={avatar.isPicking}
            disabled={disabled || !isOnline}
            onPress={avatar.pickAvatar}
          />
          {Boolean(avatar.url) && (
            <Button
              variant="danger"
              label={t('profile.removePhoto')}
              disabled={disabled}
              onPress={avatar.removeAvatar}
            />
          )}
        </View>
      </View>
      {!isOnline && !avatar.error && (
        <Notice tone="offline" message={t('profile.photoNeedsConnection')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.sm,
  },
  buttons: { flex: 1, gap: spacing.sm },
});
