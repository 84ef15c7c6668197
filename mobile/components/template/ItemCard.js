import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteItem, useMoveItem } from '../../hooks/templateItems.js';
import { ItemSummary } from './ItemSummary.js';
import { OutlineActions, OutlineCard } from './OutlineCard.js';

function ItemActions({ target: { templateId, sectionId }, ...actionsProps }) {
  const moveItem = useMoveItem({ templateId, itemId: actionsProps.record.id });
  const deleteItem = useDeleteItem(templateId);
  return (
    <OutlineActions
      {...actionsProps}
      onMoveToIndex={(targetIndex) => moveItem.mutate({ sectionId, targetIndex })}
      onDelete={deleteItem.mutate}
    />
  );
}

/** The CardComponent of an OutlineList whose `records` come from listDraftItems. */
export const ItemCard = memo(function ItemCard(cardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    target: { templateId },
    record: item,
  } = cardProps;

  return (
    <OutlineCard
      {...cardProps}
      label={t('checklist.item', { number: item.number })}
      ActionsComponent={ItemActions}
      onOpen={() => navigation.navigate('TemplateItem', { templateId, itemId: item.id })}
    >
      <ItemSummary item={item} />
    </OutlineCard>
  );
});
