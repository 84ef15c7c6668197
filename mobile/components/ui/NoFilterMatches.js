import { useTranslation } from 'react-i18next';

import { Button } from './Button.js';
import { EmptyState } from './EmptyState.js';

export function NoFilterMatches({ message, onClearFilters }) {
  const { t } = useTranslation();
  return (
    <EmptyState icon="search-outline" message={message}>
      <Button variant="outline" label={t('inspections.clearFilters')} onPress={onClearFilters} />
    </EmptyState>
  );
}
