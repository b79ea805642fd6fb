import MemberRow from './MemberRow';
import ModerationCard from './ModerationCard';
import SuspensionButton from './SuspensionButton';

export default function SuspendedMember({ member, moderation }) {
  return (
    <ModerationCard>
      <MemberRow member={member} />
      <SuspensionButton variant="secondary" member={member} moderation={moderation} />
    </ModerationCard>
  );
}
