import { useIsFocused } from '@react-navigation/native';
import { toLocationSummary } from '@setward/domain/summaries';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { z } from 'zod';
import { useRecords } from '../../sync/hooks';
import Screen from '../../ui/Screen';
import Skeleton from '../../ui/Skeleton';
import { getLocationSpec } from '../catalog/catalogSpecs';
import { selectOwnPostsById } from './communitySelectors';
import DraftEditor from './components/DraftEditor';

/**
 * Every param is optional. `locationId` starts a recommendation of that location, and `feed` names
 * the feed that opens after publishing.
 */
export default function ComposeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { draftId, locationId, feed } = route.params ?? {};
  const isFocused = useIsFocused();
  const hasDraftId = z.uuid().safeParse(draftId).success;
  const isPublished = useSelector((state) => hasDraftId && draftId in selectOwnPostsById(state));
  const { data: location, error } = useRecords(locationId ? getLocationSpec(locationId) : null);

  // The id is kept in the route, so that a restored screen continues the same draft.
  useEffect(() => {
    if (!hasDraftId) {
      navigation.setParams({ draftId: randomUUID() });
    }
  }, [hasDraftId, navigation]);

  useEffect(() => {
    if (isPublished && isFocused && feed) {
      navigation.popTo('Tabs', { screen: 'Community', params: { feed } });
    } else if (isPublished && isFocused) {
      navigation.goBack();
    }
  }, [feed, isFocused, isPublished, navigation]);

  if (!hasDraftId || (locationId && location === undefined && !error)) {
    return (
      <Screen title={t('community.compose.title')}>
        <Skeleton />
      </Screen>
    );
  }
  return (
    <DraftEditor
      key={draftId}
      draftId={draftId}
      initialValues={location && { kind: 'recommendation', location: toLocationSummary(location) }}
    />
  );
}
