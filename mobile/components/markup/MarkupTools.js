import { MARK_TOOLS } from '@rondalog/domain/marks.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout.js';
import { colors, markColors, radii, sizes } from '../../styles/theme.js';
import { Icon } from '../ui/Icon.js';
import { Touchable } from '../ui/Touchable.js';
import { ToolButton } from './ToolButton.js';

const TOOL_ICONS = { arrow: 'arrow-forward', circle: 'ellipse-outline', freehand: 'pencil' };

export function ToolChoices({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('markup.tools')} style={layout.row}>
      {MARK_TOOLS.map((tool) => (
        <ToolButton
          key={tool}
          role="radio"
          icon={TOOL_ICONS[tool]}
          label={t(`markup.tool.${tool}`)}
          isSelected={tool === value}
          onPress={() => onChange(tool)}
        />
      ))}
    </View>
  );
}

export function ColorChoices({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('markup.colors')} style={layout.row}>
      {Object.entries(markColors).map(([color, { stroke, outline }]) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={t(`markup.color.${color}`)}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={[styles.swatch, { backgroundColor: stroke }, color === value && styles.selected]}
        >
          {color === value && (
            <Icon
              name="checkmark-sharp"
              size={sizes.largeIcon}
              isInverse={outline === colors.inverseText}
            />
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.largeTouchTarget,
    height: sizes.largeTouchTarget,
    borderRadius: radii.pill,
  },
  selected: { borderWidth: sizes.selectionBorder, borderColor: colors.surface },
});
