import Ionicons from '@expo/vector-icons/Ionicons';

import { colors, sizes, tones } from '../../styles/theme.js';

/** A decorative icon: the control or text beside it carries the meaning for screen readers. */
export function Icon({ name, size = sizes.icon, tone, isInverse = false }) {
  const color = tone ? tones[tone].text : colors.text;
  return (
    <Ionicons name={name} size={size} color={isInverse ? colors.inverseText : color} aria-hidden />
  );
}
