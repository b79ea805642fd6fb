import { REPORT_REASONS } from '@setward/domain/enums';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import { requireAccount } from '../../auth/requireAccount';
import { submitReport } from '../reportCommand';

const REASON_ICONS = {
  spam: 'megaphone-outline',
  offensive: 'warning-outline',
  wrong_info: 'help-circle-outline',
  other: 'ellipsis-horizontal-circle-outline',
};

/** Returns `reportTarget({ targetType, targetId })`, which asks for a reason and queues the report. */
export function useReport() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showMenu } = useDialogs();
  return ({ targetType, targetId }) =>
    showMenu({
      title: t(`community.report.title.${targetType}`),
      items: REPORT_REASONS.map((reason) => ({
        icon: REASON_ICONS[reason],
        title: t(`community.report.reason.${reason}`),
        subtitle: t(`community.report.hint.${reason}`),
        onPress: () => dispatch(requireAccount(submitReport({ targetType, targetId, reason }))),
      })),
    });
}
