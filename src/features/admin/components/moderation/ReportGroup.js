import { useTranslation } from 'react-i18next';
import Button from '../../../../ui/Button';
import ButtonRow from '../../../../ui/ButtonRow';
import ModerationCard from './ModerationCard';
import ReportedContent from './ReportedContent';
import ReportSummary from './ReportSummary';
import SuspensionButton from './SuspensionButton';

/** Returns the states that the group's reports can move to, each named by its effect. */
function getDecisions(t, { state, target_type, target, member }) {
  const isHidden = target?.state === 'hidden';
  return [
    (state === 'open' || isHidden) && {
      state: 'dismissed',
      variant: 'secondary',
      label: t(isHidden ? 'admin.reports.showAgain' : 'admin.reports.dismiss'),
    },
    state === 'open' &&
      target && {
        state: 'actioned',
        variant: member ? 'danger' : 'primary',
        label: isHidden ? t('admin.reports.keepHidden') : t(`admin.reports.action.${target_type}`),
      },
  ].filter(Boolean);
}

/** The reports of one target, with its content and the curator's decisions. */
export default function ReportGroup({ group, moderation, onOpenEditor }) {
  const { t } = useTranslation();
  const decisions = getDecisions(t, group);
  const pendingState = moderation.pendingActions[group.id];
  return (
    <ModerationCard>
      <ReportSummary group={group} />
      <ReportedContent group={group} onOpenEditor={onOpenEditor} />
      {decisions.length > 0 && (
        <ButtonRow>
          {decisions.map(({ state, ...buttonProps }) => (
            <Button
              key={state}
              isLoading={pendingState === state}
              disabled={Boolean(pendingState)}
              onPress={() => moderation.resolveGroup(group, state)}
              {...buttonProps}
            />
          ))}
        </ButtonRow>
      )}
      {group.member?.role === 'member' && (
        <SuspensionButton variant="link" member={group.member} moderation={moderation} />
      )}
      {group.target_type === 'location' && group.target && (
        <Button
          variant="link"
          icon="pencil-outline"
          label={t('admin.editor.editTitle')}
          onPress={() => onOpenEditor(group.target_id)}
        />
      )}
    </ModerationCard>
  );
}
