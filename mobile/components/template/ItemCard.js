import { useNavigation } from '@react-navigation/native';
import { getItemProblemCode } from '@rondalog/domain/templateDrafts.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatItemText, formatTemplateProblem } from '../../format/templates.js';
import { joinParts } from '../../format/text.js';
import { useDeleteItem, useMoveItem } from '../../hooks/templateItems.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../ui/AppText.js';
import { NumberBadge } from '../ui/NumberBadge.js';
import { OutlineActions, OutlineCard } from './OutlineCard.js';

function ItemActions({ target: { templateId, sectionId }, item, index, isLast, onMove }) {
  const moveItem = useMoveItem({ templateId, itemId: item.id });
  const deleteItem = useDeleteItem(templateId);
  return (
    <OutlineActions
      isFirst={index === 0}
      isLast={isLast}
      onStep={(offset) => moveItem.mutate({ sectionId, targetIndex: index + offset })}
      onMove={() => onMove(item)}
      onDelete={() => deleteItem.mutate(item)}
    />
  );
}

/** The CardComponent of an OutlineList whose `records` come from listDraftItems. */
export const ItemCard = memo(function ItemCard({
  target,
  record: item,
  index,
  isLast,
  isExpanded,
  onExpand,
  onMove,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const problemCode = getItemProblemCode(item);

  return (
    <OutlineCard
      label={t('checklist.item', { number: item.number })}
      actions={
        isExpanded && (
          <ItemActions target={target} item={item} index={index} isLast={isLast} onMove={onMove} />
        )
      }
      onOpen={() =>
        navigation.navigate('TemplateItem', { templateId: target.templateId, itemId: item.id })
      }
      onToggle={() => onExpand(isExpanded ? null : item.id)}
    >
      <View style={layout.textColumn}>
        <View style={layout.row}>
          <NumberBadge number={item.number} />
          <AppText variant="heading" numberOfLines={5}>
            {formatItemText(t, item)}
          </AppText>
        </View>
        {item.guidance !== '' && (
          <AppText variant="secondary" numberOfLines={2}>
            {item.guidance}
          </AppText>
        )}
        <AppText variant="label" tone="neutral">
          {joinParts(
            item.required ? t('checklist.required') : t('checklist.optional'),
            item.photoRequired && t('checklist.photoRequired'),
          )}
        </AppText>
        {problemCode && (
          <AppText variant="secondary" tone="danger">
            {formatTemplateProblem(t, problemCode)}
          </AppText>
        )}
      </View>
    </OutlineCard>
  );
});
