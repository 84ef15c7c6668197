import { StyleSheet } from 'react-native';

import { layout } from '../../styles/layout.js';
import { sizes } from '../../styles/theme.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

export function IconButton({ icon, label, tone, isInverse, disabled = false, ...touchableProps }) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      {...touchableProps}
      style={[styles.button, disabled && layout.disabled]}
    >
      <Icon name={icon} size={sizes.largeIcon} tone={tone} isInverse={isInverse} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
