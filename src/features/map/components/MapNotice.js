import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useIsOnline } from '../../../sync/hooks';
import ErrorNotice from '../../../ui/ErrorNotice';
import Notice from '../../../ui/Notice';
import Skeleton from '../../../ui/Skeleton';
import { spacing } from '../../../ui/theme';
import { selectManifest } from '../../catalog/manifestSlice';
import { floatingStyle } from '../mapLayout';
import { filtersCleared, selectMapState } from '../mapSlice';

/** The error state of the map, and the loading, offline or empty state of a view with no location. */
export default function MapNotice({ content, actions }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const hasManifest = useSelector(selectManifest) !== null;
  const { scope, mediaTypes } = useSelector(selectMapState);
  const { countInView, scopePins, isLoading, error, refetch } = content;

  function getEmptyNoticeProps() {
    if (error || (!scope && !hasManifest)) {
      return { tone: 'offline', message: t('map.offlineArea') };
    }
    if (!scope) {
      return {
        message: t('map.empty'),
        actionLabel: t('map.showNearest'),
        onAction: actions.showNearestPin,
      };
    }
    if (scopePins.length > 0) {
      return {
        message: t('map.scopeOutOfView'),
        actionLabel: t('map.fitScope'),
        onAction: actions.fitScope,
      };
    }
    return {
      message: t(
        scope.type === 'favorites' && mediaTypes.length === 0 ? 'map.noFavorites' : 'map.noMatches',
      ),
      actionLabel: t('map.clearFilters'),
      onAction: () => dispatch(filtersCleared()),
    };
  }

  if (error && isOnline) {
    return (
      <ErrorNotice error={error} onRetry={() => refetch()} style={[styles.frame, floatingStyle]} />
    );
  }
  if (countInView > 0) {
    return null;
  }
  return isLoading ? (
    <Skeleton rowCount={1} style={styles.frame} />
  ) : (
    <Notice {...getEmptyNoticeProps()} style={[styles.frame, floatingStyle]} />
  );
}

const styles = StyleSheet.create({
  frame: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
