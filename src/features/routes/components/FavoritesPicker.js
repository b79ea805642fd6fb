import { MAX_ROUTE_STOPS } from '@setward/domain/schemas/routes';
import { createMatcher } from '@setward/domain/search';
import xor from 'lodash/xor';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../../ui/AppText';
import Button from '../../../ui/Button';
import ButtonRow from '../../../ui/ButtonRow';
import EmptyState from '../../../ui/EmptyState';
import Icon from '../../../ui/Icon';
import RecordList from '../../../ui/RecordList';
import SearchField from '../../../ui/SearchField';
import { spacing } from '../../../ui/theme';
import Touchable from '../../../ui/Touchable';
import LocationRow from '../../catalog/components/LocationRow';
import { selectFavoriteLocations } from '../../favorites/favoriteSelectors';
import { editRoute } from '../routeActions';
import { selectEditableRoute } from '../routeSelectors';

/** Toggles favorites in the route's draft, for a tall sheet. */
export default function FavoritesPicker({ routeId, onSearchCatalog, onDone }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [text, setText] = useState('');
  const deferredText = useDeferredValue(text);
  const favorites = useSelector(selectFavoriteLocations);
  const stopIds = useSelector((state) => selectEditableRoute(state, routeId).stop_ids);
  const isFull = stopIds.length >= MAX_ROUTE_STOPS;
  const matches = useMemo(
    () => favorites.filter((location) => location.is_available).filter(createMatcher(deferredText)),
    [deferredText, favorites],
  );

  function renderFavorite({ item: location }) {
    const isSelected = stopIds.includes(location.id);
    const checkmark = (
      <Icon
        name={isSelected ? 'checkmark-circle' : 'add-circle-outline'}
        color={isSelected ? 'link' : 'muted'}
        size={26}
        style={styles.checkmark}
      />
    );
    return (
      <Touchable
        role="checkbox"
        label={location.name}
        aria-checked={isSelected}
        disabled={isFull && !isSelected}
        onPress={() => dispatch(editRoute(routeId, { stop_ids: xor(stopIds, [location.id]) }))}
      >
        <LocationRow location={location} action={checkmark} />
      </Touchable>
    );
  }

  return (
    <>
      <SearchField
        label={t('routes.searchFavorites')}
        value={text}
        onChangeText={setText}
        style={styles.field}
      />
      <RecordList
        data={matches}
        renderItem={renderFavorite}
        ListEmptyComponent={
          <EmptyState
            scene="park"
            message={t(
              deferredText.trim() && favorites.length > 0
                ? 'routes.noMatchingFavorites'
                : 'routes.noFavorites',
            )}
          />
        }
      />
      <View style={styles.footer}>
        <AppText variant="secondary" align="center">
          {isFull
            ? t('routes.maxStops', { max: MAX_ROUTE_STOPS })
            : t('routes.stopCount', { count: stopIds.length })}
        </AppText>
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('routes.searchCatalog')}
            disabled={isFull}
            onPress={() => onSearchCatalog(text)}
          />
          <Button label={t('common.done')} onPress={onDone} />
        </ButtonRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
  checkmark: { marginHorizontal: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
