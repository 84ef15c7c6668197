import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatItemText, formatSectionName } from '../../format/templates.js';
import { joinParts } from '../../format/text.js';
import { useDeleteSection, useMoveSection } from '../../hooks/templateSections.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../ui/AppText.js';
import { SectionMovePicker } from './MovePickers.js';
import { OutlineActions, OutlineCard } from './OutlineCard.js';

function SectionActions({ templateId, section, index, isLast }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const moveSection = useMoveSection({ templateId, sectionId: section.id });
  const deleteSection = useDeleteSection(templateId);
  return (
    <>
      <OutlineActions
        isFirst={index === 0}
        isLast={isLast}
        canMove={index > 0 || !isLast}
        onStep={(offset) => moveSection.mutate({ targetIndex: index + offset })}
        onMove={() => setIsPickerOpen(true)}
        onDelete={() => deleteSection.mutate(section)}
      />
      {isPickerOpen && (
        <SectionMovePicker
          templateId={templateId}
          section={section}
          onSelect={moveSection.mutate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

/** The CardComponent of an OutlineList whose `records` come from listDraftSections. */
export const SectionCard = memo(function SectionCard({
  target,
  record: section,
  index,
  isLast,
  isExpanded,
  onExpand,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { templateId } = target;
  const label = t('templates.sections.title', { number: section.number });

  return (
    <OutlineCard
      label={label}
      actions={
        isExpanded && (
          <SectionActions templateId={templateId} section={section} index={index} isLast={isLast} />
        )
      }
      onOpen={() => navigation.navigate('TemplateSection', { templateId, sectionId: section.id })}
      onToggle={() => onExpand(isExpanded ? null : section.id)}
    >
      <View style={layout.textColumn}>
        <AppText variant="heading">{formatSectionName(t, section)}</AppText>
        <AppText variant="label" tone="neutral">
          {t('templates.items.count', { count: section.itemCount })}
        </AppText>
        {section.previewTexts.map((text, itemIndex) => (
          <AppText key={itemIndex} variant="secondary" numberOfLines={1} aria-hidden>
            {joinParts(section.firstItemNumber + itemIndex, formatItemText(t, { text }))}
          </AppText>
        ))}
      </View>
    </OutlineCard>
  );
});
