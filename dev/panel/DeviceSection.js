export default function DeviceSection() {
  return null;
}
