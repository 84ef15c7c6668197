import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  useGeneralFindings,
  useHasUnansweredItems,
  useMarkRestNotApplicable,
} from '../../hooks/drafts.js';
import { useOpenFindingEditor } from '../../hooks/navigation.js';
import { layout } from '../../styles/layout.js';
import { FindingLinks } from '../finding/FindingLinks.js';
import { AppText } from '../ui/AppText.js';
import { Button } from '../ui/Button.js';
import { Card, LinkCard } from '../ui/Card.js';
import { SectionHeading } from '../ui/SectionHeading.js';

function MarkRestButton({ inspectionId, section }) {
  const { t } = useTranslation();
  const hasUnansweredItems = useHasUnansweredItems(inspectionId, section);
  const markRest = useMarkRestNotApplicable(inspectionId);
  if (!hasUnansweredItems) {
    return null;
  }
  return (
    <Button
      variant="outline"
      icon="remove-circle-outline"
      label={t('checklist.markRest')}
      onPress={() => markRest.mutate(section)}
    />
  );
}

/** Follows a section's items: its bulk action, then what concerns the whole inspection. */
export function SectionFooter({ inspectionId, section }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const generalFindings = useGeneralFindings(inspectionId);
  const openFindingEditor = useOpenFindingEditor();

  return (
    <View style={layout.column}>
      <MarkRestButton inspectionId={inspectionId} section={section} />
      <SectionHeading title={t('checklist.wholeInspection')} />
      <Card>
        <AppText variant="secondary">{t('checklist.generalFindingHint')}</AppText>
        <FindingLinks {...generalFindings} />
        <Button
          variant="outline"
          icon="warning-outline"
          label={t('checklist.recordGeneralFinding')}
          onPress={() => openFindingEditor({ inspectionId, itemId: null })}
        />
      </Card>
      <LinkCard
        aria-label={t('checklist.details')}
        onPress={() => navigation.navigate('DraftDetails', { inspectionId })}
      >
        <View style={layout.textColumn}>
          <AppText variant="heading">{t('checklist.details')}</AppText>
          <AppText variant="secondary">{t('checklist.detailsHint')}</AppText>
        </View>
      </LinkCard>
    </View>
  );
}
