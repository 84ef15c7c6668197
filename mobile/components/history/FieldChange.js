import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout.js';
import { sizes, spacing } from '../../styles/theme.js';
import { AppText } from '../ui/AppText.js';
import { Icon } from '../ui/Icon.js';
import { LabeledValue } from '../ui/LabeledValue.js';

/** `oldText` is null if the field had no value. */
export function FieldChange({ label, oldText, newText }) {
  const { t } = useTranslation();
  if (oldText === null) {
    return <LabeledValue label={label} value={newText} />;
  }
  return (
    <View accessible aria-label={t('history.change', { label, oldText, newText })}>
      <AppText variant="secondary">{label}</AppText>
      <View style={[layout.wrappingRow, styles.values]}>
        <AppText tone="neutral" style={styles.oldValue}>
          {oldText}
        </AppText>
        <View style={[layout.row, styles.newValue]}>
          <Icon name="arrow-forward" size={sizes.smallIcon} />
          <AppText>{newText}</AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  values: { rowGap: spacing.xs },
  oldValue: { textDecorationLine: 'line-through' },
  newValue: { maxWidth: '100%' },
});
