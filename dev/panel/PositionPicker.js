import { offsetPoint } from '@setward/domain/testing/offsetPoint';
import { useState } from 'react';
import { useCatalogSearch } from '../../src/features/catalog/hooks/useCatalogSearch';
import AppText from '../../src/ui/AppText';
import Chip from '../../src/ui/Chip';
import HorizontalList from '../../src/ui/HorizontalList';
import SearchField from '../../src/ui/SearchField';
import { spacing } from '../../src/ui/theme';
import { fakeDevice } from '../fakeDevice/fakeDevice';

const LOCATION_OFFSET_METERS = 600;
const SEARCH_OPTIONS = { limit: 8 };

function PositionChips({ records, labelPrefix, getPosition }) {
  return (
    <HorizontalList gap={spacing.xs}>
      {records.map((record) => (
        <Chip
          key={record.id}
          label={`${labelPrefix} ${record.name}`}
          onPress={() => fakeDevice.updateState({ position: getPosition(record) })}
        />
      ))}
    </HorizontalList>
  );
}

export default function PositionPicker() {
  const [text, setText] = useState('');
  const locations = useCatalogSearch('locations', text, SEARCH_OPTIONS);
  const areas = useCatalogSearch('areas', text, SEARCH_OPTIONS);
  const hasNoMatch = [locations, areas].every(
    ({ records, isSearching }) => records.length === 0 && !isSearching,
  );
  return (
    <>
      <SearchField label="Move to a location or city" value={text} onChangeText={setText} />
      {hasNoMatch && <AppText variant="secondary">Nothing in the catalog matches.</AppText>}
      <PositionChips
        records={locations.records}
        labelPrefix={`${LOCATION_OFFSET_METERS} m from`}
        getPosition={(location) => offsetPoint(location, LOCATION_OFFSET_METERS)}
      />
      <PositionChips
        records={areas.records}
        labelPrefix="Go to"
        getPosition={({ lat, lng }) => ({ lat, lng })}
      />
    </>
  );
}
