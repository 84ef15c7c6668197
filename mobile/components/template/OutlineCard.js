import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout.js';
import { sizes, spacing } from '../../styles/theme.js';
import { Card } from '../ui/Card.js';
import { CardAction, CardActions } from '../ui/CardActions.js';
import { IconButton } from '../ui/IconButton.js';
import { Touchable } from '../ui/Touchable.js';

/**
 * The card of a section or an item, which a tap opens. While it `isExpanded`, it is tinted, so that
 * the eye can follow it as it moves, and shows `ActionsComponent` with the props from OutlineList.
 */
export function OutlineCard({
  label,
  ActionsComponent,
  isExpanded,
  onExpand,
  onOpen,
  children,
  ...actionsProps
}) {
  const { t } = useTranslation();
  return (
    <Card role="group" aria-label={label} tone={isExpanded ? 'primary' : undefined}>
      <View style={styles.header}>
        <Touchable onPress={onOpen} style={[layout.row, styles.summary]}>
          <View style={layout.textColumn}>{children}</View>
        </Touchable>
        <IconButton
          icon={isExpanded ? 'close' : 'ellipsis-vertical'}
          tone="neutral"
          label={t('templates.actionsFor', { name: label })}
          aria-expanded={isExpanded}
          onPress={() => onExpand(isExpanded ? null : actionsProps.record.id)}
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
