import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatItemText, formatSectionName } from '../../format/templates.js';
import { joinParts } from '../../format/text.js';
import { useDeleteSection, useMoveSection } from '../../hooks/templateSections.js';
import { layout } from '../../styles/layout.js';
import { sizes } from '../../styles/theme.js';
import { AppText } from '../ui/AppText.js';
import { Icon } from '../ui/Icon.js';
import { OutlineActions, OutlineCard } from './OutlineCard.js';

function SectionActions({ target: { templateId }, ...actionsProps }) {
  const { record: section, index, isLast } = actionsProps;
  const moveSection = useMoveSection({ templateId, sectionId: section.id });
  const deleteSection = useDeleteSection(templateId);
  return (
    <OutlineActions
      {...actionsProps}
      canMove={index > 0 || !isLast}
      onMoveToIndex={(targetIndex) => moveSection.mutate({ targetIndex })}
      onDelete={deleteSection.mutate}
    />
  );
}

/** The CardComponent of an OutlineList whose `records` come from listDraftSections. */
export const SectionCard = memo(function SectionCard(cardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    target: { templateId },
    record: section,
  } = cardProps;

  return (
    <OutlineCard
      {...cardProps}
      label={t('templates.sections.title', { number: section.number })}
      ActionsComponent={SectionActions}
      onOpen={() => navigation.navigate('TemplateSection', { templateId, sectionId: section.id })}
    >
      <AppText variant="heading">{formatSectionName(t, section)}</AppText>
      {section.previewTexts.map((text, itemIndex) => (
        <AppText key={itemIndex} variant="secondary" numberOfLines={1} aria-hidden>
          {joinParts(section.firstItemNumber + itemIndex, formatItemText(t, { text }))}
        </AppText>
      ))}
      <View style={layout.row}>
        <AppText variant="label" tone="primary">
          {t('templates.sections.editItems', { count: section.itemCount })}
        </AppText>
        <Icon name="chevron-forward" size={sizes.smallIcon} tone="primary" />
      </View>
    </OutlineCard>
  );
});
