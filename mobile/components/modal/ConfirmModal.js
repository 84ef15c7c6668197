import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AppText } from '../ui/AppText.js';
import { Button } from '../ui/Button.js';
import { ButtonRow } from '../ui/ButtonRow.js';
import { ModalCard } from './ModalCard.js';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Ignores a touch that begins as the dialog opens: it is the second half of a double tap. */
function DestructiveButton({ label, onPress }) {
  const [openedAtMs] = useState(() => performance.now());
  const isDoubleTapRef = useRef(false);

  function detectDoubleTap() {
    isDoubleTapRef.current = performance.now() - openedAtMs < DOUBLE_TAP_INTERVAL_MS;
  }

  function pressUnlessDoubleTap() {
    if (!isDoubleTapRef.current) {
      onPress();
    }
    isDoubleTapRef.current = false;
  }

  return (
    <Button
      tone="danger"
      label={label}
      onPressIn={detectDoubleTap}
      onPress={pressUnlessDoubleTap}
    />
  );
}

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
  const ConfirmButton = isDestructive ? DestructiveButton : Button;
  return (
    <ModalCard title={title} onClose={() => onAnswer(false)}>
      <ScrollView>
        <AppText>{message}</AppText>
      </ScrollView>
      <ButtonRow>
        <Button
          variant="outline"
          label={cancelLabel ?? t('common.cancel')}
          onPress={() => onAnswer(false)}
        />
        <ConfirmButton label={confirmLabel} onPress={() => onAnswer(true)} />
      </ButtonRow>
    </ModalCard>
  );
}
