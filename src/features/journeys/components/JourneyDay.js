import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconButton from '../../../ui/IconButton';
import { formatShowTitles } from '../../catalog/catalogText';
import { openDirections } from '../../catalog/services/openDirections';
import MapLinkButton from '../../routes/components/MapLinkButton';
import PathOverview from '../../routes/components/PathOverview';
import StopRow from '../../routes/components/StopRow';
import { useStops } from '../../routes/hooks/useStops';

function JourneyStop({ stop, note }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!stop.is_available) {
    return <StopRow stop={stop} />;
  }
  return (
    <StopRow
      stop={stop}
      caption={formatShowTitles(t, stop)}
      note={note}
      onPress={() => navigation.navigate('Location', { locationId: stop.id })}
      action={
        <IconButton
          icon="navigate-outline"
          color="link"
          label={t('routes.directionsTo', { name: stop.name })}
          onPress={() => openDirections(stop)}
        />
      }
    />
  );
}

/** One entry of a journey's `plan`. `status` is shown beside the day's total. */
export default function JourneyDay({ dayPlan: { stops }, status }) {
  const stopList = useStops(stops.map((stop) => stop.location_id));
  return (
    <>
      <PathOverview stopList={stopList} action={status} />
      <MapLinkButton stopList={stopList} />
      <View>
        {stopList.stops.map((stop, index) => (
          <JourneyStop key={stop.id} stop={stop} note={stops[index].note} />
        ))}
      </View>
    </>
  );
}
