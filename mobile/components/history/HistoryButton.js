import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button.js';

/** `entityType` is 'findings' or 'inspections'. */
export function HistoryButton({ entityType, entityId, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="outline"
      icon="time-outline"
      label={t('history.title')}
      onPress={() => navigation.push('History', { entityType, entityId })}
      {...buttonProps}
    />
  );
}
