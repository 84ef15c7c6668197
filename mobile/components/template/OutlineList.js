import { useState } from 'react';
import { FlatList } from 'react-native';

import { layout } from '../../styles/layout.js';
import { RENDER_WINDOW_SIZE } from '../../styles/theme.js';
import { FormScrollView } from '../form/FormScrollView.js';

/**
 * Lists a draft's sections or items below a `header` with form fields. Each of `records` is drawn by
 * `CardComponent`, and at most one shows its actions. A card's `onMove` opens `MovePickerComponent`.
 */
export function OutlineList({
  target,
  records,
  CardComponent,
  MovePickerComponent,
  header,
  emptyState,
  ...listProps
}) {
  const [expandedId, setExpandedId] = useState(null);
  const [recordToMove, setRecordToMove] = useState(null);
  return (
    <>
      <FlatList
        data={records}
        renderItem={({ item: record, index }) => (
          <CardComponent
            target={target}
            record={record}
            index={index}
            isLast={index === records.length - 1}
            isExpanded={record.id === expandedId}
            onExpand={setExpandedId}
            onMove={setRecordToMove}
          />
        )}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={layout.column}
        ListEmptyComponent={emptyState}
        renderScrollComponent={(scrollViewProps) => <FormScrollView {...scrollViewProps} />}
        windowSize={RENDER_WINDOW_SIZE}
        // Android takes the focus from a clipped TextInput.
        removeClippedSubviews={false}
        {...listProps}
      />
      {recordToMove && (
        <MovePickerComponent
          templateId={target.templateId}
          record={recordToMove}
          onClose={() => setRecordToMove(null)}
        />
      )}
    </>
  );
}
