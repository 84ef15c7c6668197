import { countCharacters, normalizeText, sanitizeText } from '@rondalog/domain/text.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { layout } from '../../styles/layout.js';
import { colors, MAX_FONT_SCALE, sizes, spacing, tones, typography } from '../../styles/theme.js';
import { Field } from './Field.js';

/**
 * `errorKey` is a schema's translation key, which may use `minLength` and `maxLength`; without one,
 * `errorMessage` is shown. Longer text is never truncated: TextInput's own `maxLength` counts UTF-16
 * units and would drop the end of pasted text. A `multiline` field that `isCompact` starts at one
 * line and grows with its text.
 */
export function TextField({
  label,
  value,
  onChangeText,
  errorKey,
  errorMessage,
  minLength,
  maxLength,
  multiline = false,
  isCompact = false,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const characterCount = countCharacters(normalizeText(value));
  const message = errorKey ? t(errorKey, { minLength, maxLength }) : errorMessage;
  const hasCounter =
    (multiline && !isCompact && maxLength !== undefined) || characterCount > maxLength;

  return (
    <Field
      label={label}
      errorMessage={message}
      counterText={hasCounter && t('common.fraction', { part: characterCount, total: maxLength })}
    >
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={(text) => onChangeText(sanitizeText(text))}
        multiline={multiline}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.placeholderText}
        style={[
          layout.control,
          typography.body,
          multiline && styles.multiline,
          isCompact && styles.compact,
          message && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: sizes.multilineInput, paddingTop: spacing.md, textAlignVertical: 'top' },
  compact: { minHeight: sizes.touchTarget, paddingBottom: spacing.md },
  invalid: { borderColor: tones.danger.solid },
});
