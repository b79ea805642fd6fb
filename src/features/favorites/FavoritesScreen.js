import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { navigateToTab } from '../../core/navigation';
import Button from '../../ui/Button';
import EmptyState from '../../ui/EmptyState';
import Screen from '../../ui/Screen';
import SearchField from '../../ui/SearchField';
import Skeleton from '../../ui/Skeleton';
import { spacing } from '../../ui/theme';
import FavoriteRows from './components/FavoriteRows';
import { favoriteList } from './favoriteList';
import { selectFavoriteCount } from './favoriteSelectors';

export default function FavoritesScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isLoading = useSelector(favoriteList.selectIsLoading);
  const isEmpty = useSelector((state) => selectFavoriteCount(state) === 0);
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);

  if (isLoading || isEmpty) {
    return (
      <Screen title={t('favorites.title')}>
        {isLoading ? (
          <Skeleton />
        ) : (
          <EmptyState
            scene="tower-bridge"
            title={t('favorites.emptyTitle')}
            message={t('favorites.emptyMessage')}
            actionLabel={t('favorites.exploreMap')}
            onAction={() => dispatch(navigateToTab('Map'))}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title={t('favorites.title')}
      isScrollable={false}
      footer={
        searchText === '' ? (
          <Button
            icon="map"
            label={t('catalog.showOnMap')}
            onPress={() => dispatch(navigateToTab('Map', { filter: 'favorites' }))}
          />
        ) : null
      }
    >
      <SearchField
        label={t('favorites.search')}
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <FavoriteRows searchText={deferredSearchText} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
