import { useTranslation } from 'react-i18next';

import { layout } from '../../styles/layout.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { EmptyState } from './EmptyState.js';

export function ErrorState({
  icon = 'alert-circle-outline',
  tone = 'danger',
  message,
  explanation,
  onRetry,
}) {
  const { t } = useTranslation();
  return (
    <EmptyState icon={icon} tone={tone} message={message}>
      {explanation && (
        <AppText variant="secondary" style={layout.centeredText}>
          {explanation}
        </AppText>
      )}
      <Button label={t('common.retry')} icon="refresh" onPress={() => onRetry()} />
    </EmptyState>
  );
}
