import { FINDING_STATUSES, NOT_CLOSED, SEVERITIES } from '@rondalog/domain/findings.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatStatusFilter } from '../../format/findings.js';
import { layout } from '../../styles/layout.js';
import { FilterButton } from '../form/FilterButton.js';
import { FilterToggle } from '../form/FilterToggle.js';
import { SearchField } from '../form/SearchField.js';
import { SiteFilter } from '../site/SiteFilter.js';

/** `filter` has the keys of DEFAULT_FINDING_FILTER. */
export function FindingFilters({ filter, onChange }) {
  const { t } = useTranslation();
  const updateFilter = (changes) => onChange({ ...filter, ...changes });

  return (
    <View style={layout.column}>
      <SearchField
        label={t('findings.search')}
        value={filter.searchQuery}
        onChangeText={(searchQuery) => updateFilter({ searchQuery })}
      />
      <View style={layout.wrappingRow}>
        <FilterButton
          label={t('inspections.status')}
          allLabel={t('inspections.anyStatus')}
          options={[NOT_CLOSED, ...FINDING_STATUSES].map((status) => ({
            value: status,
            label: formatStatusFilter(t, status),
          }))}
          value={filter.status}
          onChange={(status) => updateFilter({ status })}
        />
        <FilterButton
          label={t('findings.severity')}
          allLabel={t('findings.anySeverity')}
          options={SEVERITIES.map((severity) => ({
            value: severity,
            label: t(`terms.severity.${severity}`),
          }))}
          value={filter.severity}
          onChange={(severity) => updateFilter({ severity })}
        />
        <SiteFilter value={filter.siteId} onChange={(siteId) => updateFilter({ siteId })} />
        <FilterToggle
          label={t('findings.overdue')}
          value={filter.isOverdue}
          onChange={(isOverdue) => updateFilter({ isOverdue })}
        />
        <FilterToggle
          label={t('findings.mine')}
          accessibilityHint={t('findings.mineHint')}
          value={filter.isMine}
          onChange={(isMine) => updateFilter({ isMine })}
        />
      </View>
    </View>
  );
}
