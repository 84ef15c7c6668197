import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOrphanedFindingDrafts } from '../../hooks/findings.js';
import { layout } from '../../styles/layout.js';
import { Card } from '../ui/Card.js';
import { SectionHeading } from '../ui/SectionHeading.js';
import { FindingLinks } from './FindingLinks.js';

/** Links to unsaved findings whose inspection is finished. Renders nothing without any. */
export function UnsavedFindings() {
  const { t } = useTranslation();
  const findingDrafts = useOrphanedFindingDrafts().data ?? [];
  if (findingDrafts.length === 0) {
    return null;
  }
  return (
    <View style={layout.column}>
      <SectionHeading title={t('findings.unsavedFindings')} />
      <Card>
        <FindingLinks findings={[]} findingDrafts={findingDrafts} />
      </Card>
    </View>
  );
}
