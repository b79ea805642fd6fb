export default function BrowserMapView() {
  return null;
}
