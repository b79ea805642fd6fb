import { View } from 'react-native';
import MapLinkButton from '../../routes/components/MapLinkButton';
import PathOverview from '../../routes/components/PathOverview';
import { useStops } from '../../routes/hooks/useStops';
import JourneyStop from './JourneyStop';

/** One entry of a journey's `plan`. `status` is shown beside the day's total. */
export default function JourneyDay({ dayPlan: { stops }, status }) {
  const stopList = useStops(stops.map((stop) => stop.location_id));
  return (
    <>
      <PathOverview stopList={stopList} mapHeight={136} action={status} />
      <View>
        {stopList.stops.map((stop, index) => (
          <JourneyStop key={stop.id} stop={stop} note={stops[index].note} />
        ))}
        <MapLinkButton stopList={stopList} />
      </View>
    </>
  );
}
