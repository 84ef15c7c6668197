import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout.js';
import { sizes, spacing } from '../../styles/theme.js';
import { Card } from '../ui/Card.js';
import { CardAction, CardActions } from '../ui/CardActions.js';
import { IconButton } from '../ui/IconButton.js';
import { Touchable } from '../ui/Touchable.js';

/**
 * The card of a section or an item, which a tap opens. Its "more" button calls `onToggle`; while
 * `actions` is set, the card shows them and is tinted, so that the eye can follow it as it moves.
 */
export function OutlineCard({ label, actions, onOpen, onToggle, children }) {
  const { t } = useTranslation();
  return (
    <Card role="group" aria-label={label} tone={actions ? 'primary' : undefined}>
      <View style={styles.header}>
        <Touchable onPress={onOpen} style={[layout.row, styles.summary]}>
          {children}
        </Touchable>
        <IconButton
          icon={actions ? 'close' : 'ellipsis-vertical'}
          tone="neutral"
          label={t('templates.actionsFor', { name: label })}
          aria-expanded={Boolean(actions)}
          onPress={onToggle}
        />
      </View>
      {actions}
    </Card>
  );
}

/** Buttons instead of dragging, which gloves and screen readers make hard. `onStep` gets -1 or 1. */
export function OutlineActions({ isFirst, isLast, canMove = true, onStep, onMove, onDelete }) {
  const { t } = useTranslation();
  return (
    <CardActions>
      <CardAction
        icon="arrow-up"
        label={t('templates.up')}
        aria-label={t('templates.moveUp')}
        disabled={isFirst}
        onPress={() => onStep(-1)}
      />
      <CardAction
        icon="arrow-down"
        label={t('templates.down')}
        aria-label={t('templates.moveDown')}
        disabled={isLast}
        onPress={() => onStep(1)}
      />
      <CardAction
        icon="swap-vertical"
        label={t('templates.moveTo')}
        disabled={!canMove}
        onPress={onMove}
      />
      <CardAction
        icon="trash-outline"
        tone="danger"
        label={t('common.delete')}
        onPress={onDelete}
      />
    </CardActions>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -spacing.md },
  summary: { flex: 1, minHeight: sizes.touchTarget },
});
