import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { layout } from '../../styles/layout.js';
import { tones } from '../../styles/theme.js';
import { PickerModal } from '../modal/PickerModal.js';
import { AppText } from '../ui/AppText.js';
import { Icon } from '../ui/Icon.js';
import { Touchable } from '../ui/Touchable.js';

/**
 * Shows the selected one of `options`, or `placeholder` while `value` is null, and opens a
 * PickerModal. `tone` tints the button.
 */
export function PickerButton({
  label,
  placeholder,
  options,
  value,
  onChange,
  disabled = false,
  tone,
  textVariant,
  style,
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = value === null ? null : options.find((option) => option.value === value);
  const text = selectedOption?.label ?? placeholder;

  return (
    <>
      <Touchable
        aria-label={text === label ? label : t('common.labeledValue', { label, value: text })}
        aria-expanded={isOpen}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        style={[
          layout.control,
          layout.row,
          layout.spaceBetween,
          tone && { backgroundColor: tones[tone].tint, borderColor: tones[tone].border },
          disabled && { backgroundColor: tones.neutral.tint },
          style,
        ]}
      >
        <AppText variant={textVariant} tone={selectedOption ? tone : 'neutral'}>
          {text}
        </AppText>
        {!disabled && <Icon name="chevron-down" tone={tone} />}
      </Touchable>
      {isOpen && (
        <PickerModal
          title={label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
