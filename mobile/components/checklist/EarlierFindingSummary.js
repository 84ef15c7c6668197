import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatFindingAge } from '../../format/findings.js';
import { joinParts } from '../../format/text.js';
import { useToday } from '../../hooks/clock.js';
import { layout } from '../../styles/layout.js';
import { SeverityChip } from '../finding/SeverityChip.js';
import { AppText } from '../ui/AppText.js';

/** `finding` is one of an item's `earlierFindings`. */
export function EarlierFindingSummary({ finding }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <>
      <View style={layout.wrappingRow}>
        <SeverityChip severity={finding.severity} />
        <AppText variant="secondary">
          {joinParts(
            t(`terms.findingStatus.${finding.status}`),
            formatFindingAge(t, finding, today),
          )}
        </AppText>
      </View>
      <AppText>{finding.description}</AppText>
    </>
  );
}
