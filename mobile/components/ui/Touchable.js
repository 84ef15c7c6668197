import { Pressable } from 'react-native';

import { layout } from '../../styles/layout.js';

/** A Pressable that dims while pressed. Its default role is button. */
export function Touchable({ style, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && layout.pressed]}
      {...pressableProps}
    />
  );
}
