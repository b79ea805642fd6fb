import { createSelector } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../ui/AppText';
import Artwork from '../../../ui/artwork/Artwork';
import HorizontalList from '../../../ui/HorizontalList';
import MediaRow from '../../../ui/MediaRow';
import Section from '../../../ui/Section';
import Skeleton from '../../../ui/Skeleton';
import { radii } from '../../../ui/theme';
import { useDeferredSelector } from '../../../ui/useDeferredSelector';

const PREVIEW_ITEM_COUNT = 8;

function createPreviewSelector({ selectIsLoading, selectIds, selectItems }) {
  return createSelector([selectIsLoading, selectIds, selectItems], (isLoading, ids, items) => ({
    isLoading,
    total: ids.length,
    items: items.slice(0, PREVIEW_ITEM_COUNT),
  }));
}

/** The most recent items of a list from defineSavedList. */
export default function SavedListSection({ savedList, ItemComponent, title, emptyState, onOpen }) {
  const { t } = useTranslation();
  const selectPreview = useMemo(() => createPreviewSelector(savedList), [savedList]);
  const { isLoading, total, items } = useDeferredSelector(selectPreview);
  return (
    <Section
      title={title}
      actionLabel={t('common.seeAll', { total })}
      onAction={total > 0 ? onOpen : undefined}
    >
      {isLoading && <Skeleton rowCount={1} />}
      {!isLoading && total === 0 && (
        <MediaRow
          picture={<Artwork scene={emptyState.scene} palette="dusk" style={styles.picture} />}
          title={emptyState.title}
          onPress={onOpen}
        >
          <AppText variant="secondary">{emptyState.message}</AppText>
        </MediaRow>
      )}
      {!isLoading && total > 0 && (
        <HorizontalList>
          {items.map((item) => (
            <ItemComponent key={item.id} item={item} />
          ))}
        </HorizontalList>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  picture: { width: 64, height: 64, borderRadius: radii.thumbnail },
});
