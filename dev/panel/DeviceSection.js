import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { checkPositionPermission } from '../../src/core/positionSlice';
import { resumeAlerts } from '../../src/features/alerts/services/alertLifecycle';
import AppText from '../../src/ui/AppText';
import SegmentedControl from '../../src/ui/SegmentedControl';
import { fakeDevice } from '../fakeDevice/fakeDevice';
import { useFakeDevice } from '../fakeDevice/useFakeDevice';
import PositionPicker from './PositionPicker';

const STATUS_OPTIONS = [
  { value: 'undetermined', label: 'Not asked' },
  { value: 'granted', label: 'Granted' },
  { value: 'denied', label: 'Denied' },
];
const SERVICE_OPTIONS = [
  { value: true, label: 'Location services on' },
  { value: false, label: 'Off' },
];
const PERMISSIONS = [
  {
    name: 'foreground',
    label: 'Foreground permission',
    options: [...STATUS_OPTIONS, { value: 'approximate', label: 'Approx.' }],
  },
  { name: 'background', label: 'Background permission', options: STATUS_OPTIONS },
  { name: 'notifications', label: 'Notification permission', options: STATUS_OPTIONS },
];

export default function DeviceSection() {
  const dispatch = useDispatch();
  const { position, permissions, areLocationServicesOn, isTaskRunning } = useFakeDevice();

  async function changeSystemSettings(changes) {
    await fakeDevice.updateState(changes);
    // On a phone, the app runs both when the user returns from the system settings.
    dispatch(checkPositionPermission());
    dispatch(resumeAlerts());
  }

  return (
    <>
      <AppText variant="secondary">
        Position {position.lat.toFixed(4)}, {position.lng.toFixed(4)} · Background task{' '}
        {isTaskRunning ? 'running' : 'stopped'}
      </AppText>
      <PositionPicker />
      {PERMISSIONS.map(({ name, label, options }) => (
        <View key={name} role="group" aria-label={label}>
          <AppText variant="secondary">{label}</AppText>
          <SegmentedControl
            options={options}
            value={permissions[name]}
            onChange={(status) => changeSystemSettings({ permissions: { [name]: status } })}
          />
        </View>
      ))}
      <AppText variant="caption">The simulated user grants a permission when first asked.</AppText>
      <SegmentedControl
        options={SERVICE_OPTIONS}
        value={areLocationServicesOn}
        onChange={(value) => changeSystemSettings({ areLocationServicesOn: value })}
      />
    </>
  );
}
