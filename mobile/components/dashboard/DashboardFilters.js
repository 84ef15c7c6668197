import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '../../styles/layout.js';
import { PeriodPicker } from '../form/PeriodPicker.js';
import { SiteFilter } from '../site/SiteFilter.js';

/** `view` is `{ siteId, period }`. */
export function DashboardFilters({ view, onChange }) {
  const { t } = useTranslation();
  return (
    <View style={layout.wrappingRow}>
      <SiteFilter
        placeholder={t('inspections.allSites')}
        value={view.siteId}
        onChange={(siteId) => onChange({ ...view, siteId })}
      />
      <PeriodPicker
        value={view.period}
        onChange={(period) => onChange({ ...view, period })}
        textVariant="label"
        style={layout.growInRow}
      />
    </View>
  );
}
