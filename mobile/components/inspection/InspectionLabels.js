import { isSupervisor } from '@rondalog/domain/permissions.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../hooks/account.js';
import { layout } from '../../styles/layout.js';
import { spacing, syncStatuses } from '../../styles/theme.js';
import { IconLabel } from '../ui/IconLabel.js';

/** The sync status of a row of listInspections and, for a supervisor, whose it is. */
export function InspectionLabels({ inspection: { syncStatus, inspectorName } }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <View style={[layout.wrappingRow, styles.labels]}>
      {user && isSupervisor(user) && inspectorName && (
        <IconLabel icon="person" label={inspectorName} />
      )}
      <IconLabel label={t(`sync.status.${syncStatus}`)} {...syncStatuses[syncStatus]} />
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { maxWidth: '100%', columnGap: spacing.md, rowGap: spacing.xs },
});
