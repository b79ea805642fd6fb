import { useTranslation } from 'react-i18next';
import AppText from '../../../../ui/AppText';
import Card from '../../../../ui/Card';
import Notice from '../../../../ui/Notice';
import ExpandableText from '../../../community/components/ExpandableText';
import PostCard from '../../../community/components/PostCard';
import LocationStateRow from '../LocationStateRow';
import MemberRow from './MemberRow';

function formatStops(stops) {
  return stops.map(({ name, note }, index) => `${index + 1}. ${name} — ${note}`).join('\n');
}

export default function ReportedContent({ group: { target_type, target, member }, onOpenEditor }) {
  const { t } = useTranslation();
  switch (target && target_type) {
    case 'post':
      return <PostCard post={target} author={member} />;
    case 'profile':
      return <MemberRow member={target} />;
    case 'location':
      return <LocationStateRow location={target} onPress={() => onOpenEditor(target.id)} />;
    case 'journey':
      return (
        <Card>
          <AppText variant="title">{target.title}</AppText>
          <ExpandableText text={formatStops(target.stops)} />
        </Card>
      );
    default:
      return <Notice message={t('admin.reports.deleted')} />;
  }
}
