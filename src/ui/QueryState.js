import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../i18n/getErrorMessage';
import EmptyState from './EmptyState';
import Skeleton from './Skeleton';
import { spacing } from './theme';

/** Renders the loading, error or offline state of a read hook's result that has no data yet. */
export default function QueryState({ query: { error, refetch }, ...skeletonProps }) {
  const { t } = useTranslation();
  return error ? (
    <EmptyState
      scene="station"
      palette="night"
      message={getErrorMessage(error)}
      actionLabel={t('common.retry')}
      onAction={refetch}
    />
  ) : (
    <Skeleton style={styles.skeleton} {...skeletonProps} />
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: spacing.gutter },
});
