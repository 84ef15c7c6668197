import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout.js';

/** Lays two controls side by side, or one above the other if their labels do not fit. */
export function ButtonRow({ children }) {
  return (
    <View style={layout.wrappingRow}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
