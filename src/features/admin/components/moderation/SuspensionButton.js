import { useTranslation } from 'react-i18next';
import Button from '../../../../ui/Button';

export default function SuspensionButton({ member, moderation, variant }) {
  const { t } = useTranslation();
  return (
    <Button
      variant={variant}
      icon={member.is_suspended ? 'lock-open-outline' : 'ban-outline'}
      label={t(member.is_suspended ? 'admin.suspension.lift' : 'admin.suspension.start')}
      isLoading={Boolean(moderation.pendingActions[member.id])}
      onPress={() => moderation.setSuspension(member, !member.is_suspended)}
    />
  );
}
