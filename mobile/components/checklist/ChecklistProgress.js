import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinParts } from '../../format/text.js';
import { useAnsweredCount, useSectionProgress } from '../../hooks/drafts.js';
import { layout } from '../../styles/layout.js';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '../../styles/theme.js';
import { PickerModal } from '../modal/PickerModal.js';
import { AppText } from '../ui/AppText.js';
import { Icon } from '../ui/Icon.js';
import { ProgressBar } from '../ui/ProgressBar.js';
import { Touchable } from '../ui/Touchable.js';
import { AnswerProgress } from './AnswerProgress.js';

function SectionPicker({ inspectionId, sectionIndex, onSelect, onClose }) {
  const { t } = useTranslation();
  const options = useSectionProgress(inspectionId).map((section, index) => ({
    value: index,
    label: section.name,
    description: t('checklist.answeredCount', section),
    footer: <ProgressBar value={section.answeredCount} maxValue={section.itemCount} />,
  }));
  return (
    <PickerModal
      title={t('checklist.sections')}
      options={options}
      value={sectionIndex}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}

function InspectionProgress({ inspection }) {
  const answeredCount = useAnsweredCount(inspection.id);
  return <AnswerProgress answeredCount={answeredCount} itemCount={inspection.itemCount} />;
}

/** The current section's name, which opens the section list, above the inspection's progress. */
export function ChecklistProgress({ inspection, sections, sectionIndex, onSelectSection }) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = joinParts(
    t('checklist.sectionPosition', { number: sectionIndex + 1, total: sections.length }),
    sections[sectionIndex].name,
  );

  return (
    <View style={styles.container}>
      <Touchable
        aria-label={title}
        aria-expanded={isPickerOpen}
        onPress={() => setIsPickerOpen(true)}
        style={[layout.row, styles.sectionButton]}
      >
        <AppText
          variant="heading"
          tone="primary"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </AppText>
        <Icon name="chevron-down" tone="primary" />
      </Touchable>
      <InspectionProgress inspection={inspection} />
      {isPickerOpen && (
        <SectionPicker
          inspectionId={inspection.id}
          sectionIndex={sectionIndex}
          onSelect={onSelectSection}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  sectionButton: { minHeight: sizes.touchTarget, marginBottom: -spacing.sm },
});
