import { MAX_ROUTE_STOPS } from '@setward/domain/schemas/routes';
import union from 'lodash/union';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'react-redux';
import Button from '../../../ui/Button';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import Notice from '../../../ui/Notice';
import { colors, radii, sizes } from '../../../ui/theme';
import { useCatalogPicker } from '../../catalog/hooks/useCatalogPicker';
import { storeLocationSummary } from '../../catalog/savedPages';
import { editRoute } from '../routeActions';
import { selectEditableRoute } from '../routeSelectors';
import FavoritesPicker from './FavoritesPicker';

export default function AddStopsButton({ route }) {
  const { t } = useTranslation();
  const { dispatch, getState } = useStore();
  const { showSheet } = useDialogs();
  const pickRecord = useCatalogPicker();

  async function pickStops() {
    const catalogSearch = await showSheet({
      title: t('routes.addFromFavorites'),
      isTall: true,
      renderContent: (close) => (
        <FavoritesPicker
          routeId={route.id}
          onSearchCatalog={(initialText) => close({ initialText })}
          onDone={() => close()}
        />
      ),
    });
    const location =
      catalogSearch && (await pickRecord('locations', t('routes.addToRoute'), catalogSearch));
    if (location) {
      const stopIds = selectEditableRoute(getState(), route.id).stop_ids;
      dispatch(storeLocationSummary(location));
      dispatch(editRoute(route.id, { stop_ids: union(stopIds, [location.id]) }));
    }
  }

  return route.stop_ids.length < MAX_ROUTE_STOPS ? (
    <Button
      variant="link"
      icon="add"
      label={t('routes.addFromFavorites')}
      onPress={pickStops}
      style={styles.button}
    />
  ) : (
    <Notice message={t('routes.maxStops', { max: MAX_ROUTE_STOPS })} />
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    borderRadius: radii.button,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
});
