import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useFeedback } from '../../context/FeedbackContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { formatFullDate } from '../../format/dates.js';
import { layout } from '../../styles/layout.js';
import { tones } from '../../styles/theme.js';
import { AppText } from '../ui/AppText.js';
import { Icon } from '../ui/Icon.js';
import { Touchable } from '../ui/Touchable.js';
import { Field } from './Field.js';

/**
 * Shows `value` (YYYY-MM-DD, or null for `placeholder`), and opens the phone's date picker, which
 * offers `minimumDate` and later dates.
 */
export function DateField({ label, placeholder, value, minimumDate, errorMessage, onChange }) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { showError } = useFeedback();
  const [isOpen, setIsOpen] = useState(false);
  const text = value ? formatFullDate(t, value) : placeholder;

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <Field label={label} errorMessage={errorMessage}>
      <Touchable
        aria-label={t('common.labeledValue', { label, value: text })}
        aria-expanded={isOpen}
        onPress={openPicker}
        style={[layout.control, layout.row, errorMessage && { borderColor: tones.danger.solid }]}
      >
        <Icon name="calendar-outline" />
        <AppText tone={value ? undefined : 'neutral'}>{text}</AppText>
      </Touchable>
      {isOpen && (
        <DatePicker
          title={label}
          initialDate={value && value > minimumDate ? value : minimumDate}
          minimumDate={minimumDate}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
          onError={showError}
        />
      )}
    </Field>
  );
}
