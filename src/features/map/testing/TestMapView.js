export default function TestMapView() {
  return null;
}
