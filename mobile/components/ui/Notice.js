import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout.js';
import { radii, spacing } from '../../styles/theme.js';
import { AppText } from './AppText.js';
import { Card } from './Card.js';
import { Icon } from './Icon.js';

/** An inline message. `children` are its optional buttons. */
export function Notice({ message, icon = 'alert-circle', tone = 'warning', children }) {
  return (
    <Card tone={tone} style={[styles.notice, children && styles.noticeWithButtons]}>
      <View accessible role="alert" aria-live="polite" style={layout.row}>
        <Icon name={icon} tone={tone} />
        <AppText variant="secondary" tone={tone}>
          {message}
        </AppText>
      </View>
      {children && <View style={[layout.wrappingRow, styles.buttons]}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { justifyContent: 'center', gap: 0, borderRadius: radii.control },
  noticeWithButtons: { paddingBottom: 0 },
  buttons: { justifyContent: 'flex-end', gap: spacing.xs },
});
