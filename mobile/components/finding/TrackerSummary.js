import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatTrackerSummary } from '../../format/findings.js';
import { useOpenFollowUp } from '../../hooks/tracker.js';
import { layout } from '../../styles/layout.js';
import { spacing } from '../../styles/theme.js';
import { AppText } from '../ui/AppText.js';
import { Button } from '../ui/Button.js';

/** Shows the `summary` of the findings that match `filter`, and offers their PDF. */
export function TrackerSummary({ summary, filter, today }) {
  const { t } = useTranslation();
  const openFollowUp = useOpenFollowUp(filter, today);
  return (
    <View style={[layout.wrappingRow, styles.row]}>
      <AppText variant="secondary" aria-live="polite" style={styles.text}>
        {formatTrackerSummary(t, summary, filter)}
      </AppText>
      <Button variant="text" label={t('followUp.open')} onPress={() => openFollowUp.mutate()} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The button's touch target already keeps the text apart from its neighbours.
  row: { marginVertical: -spacing.sm, rowGap: 0 },
  text: { flexGrow: 1, flexBasis: '60%', paddingVertical: spacing.xs },
});
