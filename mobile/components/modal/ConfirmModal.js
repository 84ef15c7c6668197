import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { layout } from '../../styles/layout.js';
import { AppText } from '../ui/AppText.js';
import { Button } from '../ui/Button.js';
import { ButtonRow } from '../ui/ButtonRow.js';
import { ModalCard } from './ModalCard.js';

/** Calls `onAnswer(true)` for the `confirmLabel` button and `onAnswer(false)` otherwise. */
export function ConfirmModal({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onAnswer,
}) {
  const { t } = useTranslation();
  return (
    <ModalCard title={title} onClose={() => onAnswer(false)}>
      <ScrollView style={layout.fitContent}>
        <AppText>{message}</AppText>
      </ScrollView>
      <ButtonRow>
        <Button
          variant="outline"
          label={cancelLabel ?? t('common.cancel')}
          onPress={() => onAnswer(false)}
        />
        <Button
          tone={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={() => onAnswer(true)}
        />
      </ButtonRow>
    </ModalCard>
  );
}
