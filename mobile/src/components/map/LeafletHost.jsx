import LeafletMap from './leaflet/LeafletMap';

const WEB_VIEW = { style: { flex: 1 }, scrollEnabled: false, nestedScrollEnabled: true };

/** On a phone Expo runs the Leaflet map in a web view, from files inside the app. */
export function LeafletHost(props) {
  return <LeafletMap {...props} dom={WEB_VIEW} />;
}
