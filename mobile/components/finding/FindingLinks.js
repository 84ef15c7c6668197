import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenFindingEditor } from '../../hooks/navigation.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../ui/AppText.js';
import { Chip } from '../ui/Chip.js';
import { Icon } from '../ui/Icon.js';
import { Touchable } from '../ui/Touchable.js';
import { RepeatChip } from './RepeatChip.js';
import { SeverityChip } from './SeverityChip.js';

function FindingLink({ finding, isUnsaved }) {
  const { t } = useTranslation();
  const openFindingEditor = useOpenFindingEditor();
  return (
    <Touchable onPress={() => openFindingEditor(finding)} style={[layout.row, layout.touchTarget]}>
      <View style={[layout.wrappingRow, layout.fill]}>
        {isUnsaved ? (
          <Chip label={t('findings.unsaved')} icon="create-outline" tone="warning" />
        ) : (
          <SeverityChip severity={finding.severity} />
        )}
        {finding.repeatOf && <RepeatChip />}
        <AppText variant="secondary" style={styles.description}>
          {finding.description || t('findings.noDescription')}
        </AppText>
      </View>
      <Icon name="chevron-forward" />
    </Touchable>
  );
}

/** One row for each finding, which opens its editor. A finding's draft replaces its saved row. */
export function FindingLinks({ findings, findingDrafts }) {
  const draftIds = findingDrafts.map((draft) => draft.id);
  const savedFindings = findings.filter((finding) => !draftIds.includes(finding.id));
  return [...savedFindings, ...findingDrafts].map((finding) => (
    <FindingLink key={finding.id} finding={finding} isUnsaved={draftIds.includes(finding.id)} />
  ));
}

const styles = StyleSheet.create({
  description: { flexGrow: 1, flexBasis: '60%' },
});
