import { getItemNumber } from '@rondalog/domain/templates.js';
import { View } from 'react-native';

import { layout } from '../../styles/layout.js';
import { AppText } from '../ui/AppText.js';
import { NumberBadge } from '../ui/NumberBadge.js';

export function ItemTitle({ item, style }) {
  return (
    <View accessible style={[layout.row, style]}>
      <NumberBadge number={getItemNumber(item)} />
      <AppText variant="heading">{item.text}</AppText>
    </View>
  );
}
