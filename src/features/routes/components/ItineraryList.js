import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsCollectionLoading } from '../../../sync/selectors';
import AppText from '../../../ui/AppText';
import Chip from '../../../ui/Chip';
import EmptyState from '../../../ui/EmptyState';
import RecordList from '../../../ui/RecordList';
import Skeleton from '../../../ui/Skeleton';
import { spacing } from '../../../ui/theme';

/**
 * The user's routes or journeys, under the button that makes a new one.
 *
 * @param createButton `{ icon, label, onPress }`
 * @param usage a sentence on how much of the plan's limit is used
 */
export default function ItineraryList({
  collection,
  createButton,
  usage,
  emptyState,
  ...listProps
}) {
  const isLoading = useSelector((state) => selectIsCollectionLoading(state, collection));
  const header = (
    <View style={styles.header}>
      <AppText variant="secondary" style={styles.usage}>
        {usage}
      </AppText>
      <Chip {...createButton} iconColor="link" />
    </View>
  );
  return (
    <RecordList
      ListHeaderComponent={listProps.data.length > 0 ? header : null}
      ListEmptyComponent={
        isLoading ? (
          <Skeleton />
        ) : (
          <EmptyState
            {...emptyState}
            actionLabel={createButton.label}
            onAction={createButton.onPress}
          />
        )
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.md,
  },
  usage: { flex: 1 },
});
