import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout.js';
import { radii, spacing } from '../../styles/theme.js';
import { Card } from './Card.js';
import { LiveMessage } from './LiveMessage.js';

/** An inline message. `children` are its optional buttons. */
export function Notice({ message, icon = 'alert-circle', tone = 'warning', children }) {
  return (
    <Card tone={tone} style={[styles.notice, children && styles.noticeWithButtons]}>
      <LiveMessage message={message} icon={icon} tone={tone} />
      {children && <View style={[layout.wrappingRow, styles.buttons]}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { justifyContent: 'center', gap: 0, borderRadius: radii.control },
  noticeWithButtons: { paddingBottom: 0 },
  buttons: { justifyContent: 'flex-end', gap: spacing.xs },
});
