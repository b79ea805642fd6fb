import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePagedRecords } from '../../sync/hooks';
import EmptyState from '../../ui/EmptyState';
import QueryState from '../../ui/QueryState';
import RecordList from '../../ui/RecordList';
import Screen from '../../ui/Screen';
import SegmentedControl from '../../ui/SegmentedControl';
import { spacing } from '../../ui/theme';
import { getFollowsSpec, RELATION_FIELDS } from './communitySpecs';
import ProfileRow from './components/ProfileRow';
import { getDisplayName } from './getDisplayName';
import { useProfile } from './hooks/useProfile';

export default function FollowListScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { profileId, relation } = route.params;
  const { data: profile } = useProfile(profileId);
  const query = usePagedRecords(getFollowsSpec(profileId, relation));
  const { rowField } = RELATION_FIELDS[relation];
  return (
    <Screen
      title={profile ? getDisplayName(t, profile) : t('community.profile.title')}
      isScrollable={false}
    >
      <SegmentedControl
        options={Object.keys(RELATION_FIELDS).map((value) => ({
          value,
          label: t(`community.follow.list.${value}`),
        }))}
        value={relation}
        onChange={(value) => navigation.setParams({ relation: value })}
        style={styles.relations}
      />
      {query.data ? (
        <RecordList
          key={relation}
          data={query.data}
          pagedQuery={query}
          renderItem={({ item }) => <ProfileRow profileId={item[rowField]} />}
          ListEmptyComponent={
            <EmptyState
              scene="park"
              palette="teal"
              message={t(`community.follow.empty.${relation}`)}
              actionLabel={t('community.follow.explore')}
              onAction={() => navigation.navigate('People')}
            />
          }
        />
      ) : (
        <QueryState query={query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  relations: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
