import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { layout } from '../../styles/layout.js';
import { radii, sizes, spacing, tones } from '../../styles/theme.js';
import { AppText } from '../ui/AppText.js';
import { Button } from '../ui/Button.js';

const INITIAL_CHANGE_COUNT = 3;
const CHANGES_PER_STEP = 20;

/** The text is selectable, so that the user can copy it back into its field. */
function ValueBox({ label, value, tone }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <View
      accessible
      aria-label={t('common.labeledValue', { label, value })}
      style={[
        styles.valueBox,
        { backgroundColor: tones[tone].tint, flexBasis: sizes.valueColumnWidth * fontScale },
      ]}
    >
      <AppText variant="label" tone={tone}>
        {label}
      </AppText>
      <AppText selectable>{value}</AppText>
    </View>
  );
}

/** Each of `changes`, from formatChanges, as the user's value beside the one that was kept. */
export function ChangeList({ changes }) {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(INITIAL_CHANGE_COUNT);
  return (
    <>
      {changes.slice(0, shownCount).map(({ key, label, localText, serverText }) => (
        <View key={key} style={styles.change}>
          <AppText variant="label">{label}</AppText>
          <View style={[layout.wrappingRow, styles.values]}>
            <ValueBox label={t('sync.localValue')} value={localText} tone="neutral" />
            {serverText !== null && (
              <ValueBox label={t('sync.serverValue')} value={serverText} tone="primary" />
            )}
          </View>
        </View>
      ))}
      {changes.length > shownCount && (
        <Button
          variant="text"
          icon="chevron-down"
          label={t('sync.moreChanges', { count: changes.length - shownCount })}
          onPress={() => setShownCount(shownCount + CHANGES_PER_STEP)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  change: { gap: spacing.xs },
  values: { alignItems: 'stretch' },
  valueBox: { flexGrow: 1, maxWidth: '100%', padding: spacing.sm, borderRadius: radii.control },
});
