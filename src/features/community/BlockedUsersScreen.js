import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsCollectionLoading } from '../../sync/selectors';
import AppText from '../../ui/AppText';
import EmptyState from '../../ui/EmptyState';
import RecordList from '../../ui/RecordList';
import Screen from '../../ui/Screen';
import Skeleton from '../../ui/Skeleton';
import { spacing } from '../../ui/theme';
import { selectBlockedIds } from './communitySelectors';
import ProfileRow from './components/ProfileRow';

export default function BlockedUsersScreen() {
  const { t } = useTranslation();
  const blockedIds = useSelector(selectBlockedIds);
  const isLoading = useSelector((state) => selectIsCollectionLoading(state, 'blocks'));
  const explanation = (
    <AppText variant="secondary" style={styles.explanation}>
      {t('community.block.explanation')}
    </AppText>
  );
  return (
    <Screen title={t('community.block.listTitle')} isScrollable={false}>
      <RecordList
        data={blockedIds}
        keyExtractor={(id) => id}
        renderItem={({ item }) => <ProfileRow profileId={item} />}
        ListHeaderComponent={blockedIds.length > 0 ? explanation : null}
        ListEmptyComponent={
          isLoading ? (
            <Skeleton />
          ) : (
            <EmptyState scene="nature" palette="teal" message={t('community.block.empty')} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingBottom: spacing.md },
});
