import { useTranslation } from 'react-i18next';

import { useSites } from '../../hooks/locations.js';
import { FilterButton } from '../form/FilterButton.js';

export function SiteFilter({ placeholder, value, onChange }) {
  const { t } = useTranslation();
  const sites = useSites().data ?? [];
  return (
    <FilterButton
      label={t('terms.site')}
      placeholder={placeholder}
      allLabel={t('inspections.allSites')}
      options={sites.map((site) => ({ value: site.id, label: site.name }))}
      value={value}
      onChange={onChange}
    />
  );
}
