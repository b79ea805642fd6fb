import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedCallable } from '../../../../sync/hooks';
import EmptyState from '../../../../ui/EmptyState';
import { getReportsSpec, SUSPENDED_MEMBERS_SPEC } from '../../adminSpecs';
import { useModeration } from '../../hooks/useModeration';
import FilterChips from '../FilterChips';
import QueryList from '../QueryList';
import ReportGroup from './ReportGroup';
import SuspendedMember from './SuspendedMember';

const LIST_SPECS = {
  open: getReportsSpec('open'),
  actioned: getReportsSpec('actioned'),
  suspended: SUSPENDED_MEMBERS_SPEC,
};

export default function ModerationList({ onOpenEditor }) {
  const { t } = useTranslation();
  const [listName, setListName] = useState('open');
  const query = usePagedCallable(LIST_SPECS[listName]);
  const moderation = useModeration();
  return (
    <>
      <FilterChips
        options={Object.keys(LIST_SPECS).map((value) => ({
          value,
          label: t(`admin.reports.filter.${value}`),
        }))}
        value={listName}
        onChange={setListName}
      />
      <QueryList
        key={listName}
        testID="admin-moderation"
        query={query}
        getItemType={(item) => item.target_type}
        renderItem={({ item }) =>
          listName === 'suspended' ? (
            <SuspendedMember member={item} moderation={moderation} />
          ) : (
            <ReportGroup group={item} moderation={moderation} onOpenEditor={onOpenEditor} />
          )
        }
        emptyState={
          <EmptyState
            scene="coast"
            message={t(`admin.reports.empty.${listName}`)}
            actionLabel={t('admin.reports.refresh')}
            onAction={query.refetch}
          />
        }
      />
    </>
  );
}
