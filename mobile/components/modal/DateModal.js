import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button.js';
import { ButtonRow } from '../ui/ButtonRow.js';
import { ModalCard } from './ModalCard.js';

/**
 * The dialog of a DatePicker service whose calendar has no buttons of its own. Done confirms the
 * date (YYYY-MM-DD) of `renderCalendar(date, setDate)`, changed or not.
 */
export function DateModal({ title, initialDate, renderCalendar, onSelect, onClose }) {
  const { t } = useTranslation();
  const [date, setDate] = useState(initialDate);

  function confirmDate() {
    onClose();
    onSelect(date);
  }

  return (
    <ModalCard title={title} onClose={onClose}>
      {renderCalendar(date, setDate)}
      <ButtonRow>
        <Button variant="outline" label={t('common.cancel')} onPress={onClose} />
        <Button label={t('common.done')} onPress={confirmDate} />
      </ButtonRow>
    </ModalCard>
  );
}
