import { UNLIMITED_DISTANCE_METERS } from '@setward/domain/alertRules';
import { useSelector } from 'react-redux';
import { useServices } from '../../src/core/services';
import { selectLastCheck } from '../../src/features/alerts/alertsSlice';
import { getFormatters } from '../../src/i18n/useFormatters';
import AppText from '../../src/ui/AppText';
import MediaRow from '../../src/ui/MediaRow';
import SegmentedControl from '../../src/ui/SegmentedControl';
import { fakeDevice } from '../fakeDevice/fakeDevice';
import { useFakeDevice } from '../fakeDevice/useFakeDevice';

const GATEWAY_OPTIONS = [
  { value: true, label: 'Gateway reachable' },
  { value: false, label: 'Unreachable' },
];

const { formatDateTime } = getFormatters('en');

function describeReply(reply) {
  const recheckTime = formatDateTime(reply.recheck_at);
  if (reply.recheck_distance_m === UNLIMITED_DISTANCE_METERS) {
    return `The daily limit is reached. Next check: ${recheckTime}.`;
  }
  const cause = reply.announced_point
    ? 'A location that was just announced is near, which suppresses other alerts'
    : 'No eligible location is in range';
  return `${cause}. Next check: after ${reply.recheck_distance_m} m, or ${recheckTime}.`;
}

export default function PushSection() {
  const { pushGateway } = useServices();
  const { isPushReachable, receivedPushes } = useFakeDevice();
  const lastCheck = useSelector(selectLastCheck);
  return (
    <>
      <AppText variant="label">Pushes received: {receivedPushes.length}</AppText>
      {[...receivedPushes].reverse().map((push) => (
        <MediaRow
          key={push.id}
          title={push.title}
          caption={push.message}
          onPress={() => pushGateway.tapPush(push)}
        >
          <AppText variant="caption">{formatDateTime(push.sentAt)}</AppText>
        </MediaRow>
      ))}
      <AppText variant="secondary">
        {lastCheck
          ? describeReply(lastCheck.reply)
          : 'Turn on Me › Nearby alerts, then set a position under Device.'}
      </AppText>
      <SegmentedControl
        options={GATEWAY_OPTIONS}
        value={isPushReachable}
        onChange={(value) => fakeDevice.updateState({ isPushReachable: value })}
      />
    </>
  );
}
