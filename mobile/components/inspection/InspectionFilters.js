import { INSPECTION_STATUSES } from '@rondalog/domain/inspections.js';
import { listMonths, RECENT_PERIODS } from '@rondalog/domain/periods.js';
import { isSupervisor } from '@rondalog/domain/permissions.js';
import { getLocalDate } from '@rondalog/domain/time.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listPeriodOptions } from '../../format/periods.js';
import { useCurrentUser } from '../../hooks/account.js';
import { useOldestInspectionTime } from '../../hooks/inspections.js';
import { useMembers } from '../../hooks/members.js';
import { layout } from '../../styles/layout.js';
import { FilterButton } from '../form/FilterButton.js';
import { SearchField } from '../form/SearchField.js';
import { SiteFilter } from '../site/SiteFilter.js';

export const EMPTY_FILTER = {
  searchQuery: '',
  siteId: null,
  status: null,
  period: null,
  inspectorId: null,
};

function PeriodFilter({ today, value, onChange }) {
  const { t } = useTranslation();
  const oldestTime = useOldestInspectionTime().data;
  const months = listMonths(today, oldestTime ? getLocalDate(oldestTime) : today);
  const options = listPeriodOptions(t, [...RECENT_PERIODS, ...months]);
  return (
    <FilterButton
      label={t('inspections.date')}
      allLabel={t('inspections.anyDate')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

function InspectorFilter({ value, onChange }) {
  const { t } = useTranslation();
  const members = useMembers().data ?? [];
  return (
    <FilterButton
      label={t('terms.inspector')}
      allLabel={t('inspections.allInspectors')}
      options={members.map((member) => ({ value: member.id, label: member.displayName }))}
      value={value}
      onChange={onChange}
    />
  );
}

/** `filter` has the keys of EMPTY_FILTER. */
export function InspectionFilters({ filter, today, onChange }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const updateFilter = (changes) => onChange({ ...filter, ...changes });

  return (
    <View style={layout.column}>
      <SearchField
        label={t('inspections.search')}
        value={filter.searchQuery}
        onChangeText={(searchQuery) => updateFilter({ searchQuery })}
      />
      <View style={layout.wrappingRow}>
        <SiteFilter value={filter.siteId} onChange={(siteId) => updateFilter({ siteId })} />
        <FilterButton
          label={t('inspections.status')}
          allLabel={t('inspections.anyStatus')}
          options={INSPECTION_STATUSES.map((status) => ({
            value: status,
            label: t(`terms.inspectionStatus.${status}`),
          }))}
          value={filter.status}
          onChange={(status) => updateFilter({ status })}
        />
        <PeriodFilter
          today={today}
          value={filter.period}
          onChange={(period) => updateFilter({ period })}
        />
        {user && isSupervisor(user) && (
          <InspectorFilter
            value={filter.inspectorId}
            onChange={(inspectorId) => updateFilter({ inspectorId })}
          />
        )}
      </View>
    </View>
  );
}
