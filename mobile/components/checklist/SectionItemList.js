import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { useDraftItem } from '../../hooks/drafts.js';
import { RENDER_WINDOW_SIZE } from '../../styles/theme.js';
import { FormScrollView } from '../form/FormScrollView.js';
import { Button } from '../ui/Button.js';
import { ChecklistItemCard } from './ChecklistItemCard.js';
import { SectionFooter } from './SectionFooter.js';

const INITIAL_CARD_COUNT = 5;

const ItemRow = memo(function ItemRow({ inspectionId, itemIndex }) {
  const item = useDraftItem(inspectionId, itemIndex);
  return item ? <ChecklistItemCard inspectionId={inspectionId} item={item} /> : null;
});

/**
 * The cards of one `section`. If it contains `targetItemIndex`, the list starts at that item:
 * scrolling to it would first have to render and measure every card above it.
 */
export function SectionItemList({ inspectionId, section, targetItemIndex, onShowEarlierItems }) {
  const { t } = useTranslation();
  const skippedCount = Math.max(section.itemIndexes.indexOf(targetItemIndex), 0);

  return (
    <FlatList
      data={section.itemIndexes.slice(skippedCount)}
      keyExtractor={String}
      renderItem={({ item: itemIndex }) => (
        <ItemRow inspectionId={inspectionId} itemIndex={itemIndex} />
      )}
      ListHeaderComponent={
        skippedCount > 0 && (
          <Button
            variant="outline"
            icon="arrow-up"
            label={t('checklist.showEarlierItems', { count: skippedCount })}
            onPress={onShowEarlierItems}
          />
        )
      }
      ListFooterComponent={<SectionFooter inspectionId={inspectionId} section={section} />}
      renderScrollComponent={(scrollViewProps) => <FormScrollView {...scrollViewProps} />}
      initialNumToRender={INITIAL_CARD_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      // Android takes the focus from a clipped TextInput.
      removeClippedSubviews={false}
    />
  );
}
