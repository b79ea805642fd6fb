import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Section from '../../../ui/Section';
import CatalogRow from '../../catalog/components/CatalogRow';

const COLLAPSED_ROW_COUNT = 5;

/** Lists `results`, each `{ collection, record }`. `isCollapsible` keeps the next group in view. */
export default function SearchGroup({ results, isCollapsible = false, onSelect, ...sectionProps }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = isCollapsible && !isExpanded && results.length > COLLAPSED_ROW_COUNT;
  return (
    <Section
      actionLabel={t('common.seeAll', { total: results.length })}
      onAction={isCollapsed ? () => setIsExpanded(true) : undefined}
      {...sectionProps}
    >
      {(isCollapsed ? results.slice(0, COLLAPSED_ROW_COUNT) : results).map((result) => (
        <CatalogRow
          key={`${result.collection}/${result.record.id}`}
          {...result}
          onPress={() => onSelect(result)}
        />
      ))}
    </Section>
  );
}
