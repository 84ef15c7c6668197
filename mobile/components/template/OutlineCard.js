import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout.js';
import { sizes, spacing } from '../../styles/theme.js';
import { Card } from '../ui/Card.js';
import { CardAction, CardActions } from '../ui/CardActions.js';
import { IconButton } from '../ui/IconButton.js';
import { Touchable } from '../ui/Touchable.js';

/**
 * The card of a section or an item. A tap calls `onOpen` or, without one, expands the card. While it
 * `isExpanded`, it is tinted, which identifies it after a move, and shows
 * `ActionsComponent` with the remaining props, which include the `record`.
 */
export function OutlineCard({
  label,
  tone,
  ActionsComponent,
  isExpanded,
  onExpand,
  onOpen,
  children,
  ...actionsProps
}) {
  const { t } = useTranslation();
  const toggleActions = () => onExpand(isExpanded ? null : actionsProps.record.id);
  return (
    <Card role="group" aria-label={label} tone={isExpanded ? 'primary' : tone}>
      <View style={styles.header}>
        <Touchable onPress={onOpen ?? toggleActions} style={[layout.row, styles.summary]}>
          <View style={layout.textColumn}>{children}</View>
        </Touchable>
        <IconButton
          icon={isExpanded ? 'close' : 'ellipsis-vertical'}
          tone="neutral"
          label={t('templates.actionsFor', { name: label })}
          aria-expanded={isExpanded}
          onPress={toggleActions}
        />
      </View>
      {isExpanded && <ActionsComponent {...actionsProps} />}
    </Card>
  );
}

/** Buttons instead of dragging, which gloves and screen readers make hard. */
export function OutlineActions({
  record,
  index,
  isLast,
  canMove = true,
  onMoveToIndex,
  onMove,
  onDelete,
}) {
  const { t } = useTranslation();
  return (
    <CardActions>
      <CardAction
        icon="arrow-up"
        label={t('templates.up')}
        aria-label={t('templates.moveUp')}
        disabled={index === 0}
        onPress={() => onMoveToIndex(index - 1)}
      />
      <CardAction
        icon="arrow-down"
        label={t('templates.down')}
        aria-label={t('templates.moveDown')}
        disabled={isLast}
        onPress={() => onMoveToIndex(index + 1)}
      />
      <CardAction
        icon="swap-vertical"
        label={t('templates.moveTo')}
        disabled={!canMove}
        onPress={() => onMove(record)}
      />
      <CardAction
        icon="trash-outline"
        tone="danger"
        label={t('common.delete')}
        onPress={() => onDelete(record)}
      />
    </CardActions>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -spacing.md },
  summary: { flex: 1, minHeight: sizes.touchTarget },
});
