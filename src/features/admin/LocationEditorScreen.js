import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import QueryState from '../../ui/QueryState';
import Screen from '../../ui/Screen';
import LocationEditor from './components/editor/LocationEditor';
import { useGetStoredLocationQuery } from './services/adminApi';
import { NEW_LOCATION } from './services/formValues';

export default function LocationEditorScreen({ route }) {
  const locationId = route.params?.locationId;
  const { t } = useTranslation();
  const query = useGetStoredLocationQuery(locationId ?? skipToken);
  const initialVersion = locationId ? query.currentData : NEW_LOCATION;
  return initialVersion ? (
    <LocationEditor key={locationId} initialVersion={initialVersion} />
  ) : (
    <Screen title={t('admin.editor.editTitle')} isScrollable={false}>
      <QueryState query={query.isFetching ? {} : query} hasPicture />
    </Screen>
  );
}
