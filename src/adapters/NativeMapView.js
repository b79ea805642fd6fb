export default function NativeMapView() {
  return null;
}
