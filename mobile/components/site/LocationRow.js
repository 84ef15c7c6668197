import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRemoveLocation, useRestoreLocation } from '../../hooks/locations.js';
import { layout } from '../../styles/layout.js';
import { spacing } from '../../styles/theme.js';
import { AppText } from '../ui/AppText.js';
import { Chip } from '../ui/Chip.js';
import { Icon } from '../ui/Icon.js';
import { IconButton } from '../ui/IconButton.js';

/** A site's or a zone's name, with its actions. */
export function LocationRow({ entityType, location, onRename, style }) {
  const { t } = useTranslation();
  const removeLocation = useRemoveLocation();
  const restoreLocation = useRestoreLocation();
  const { id, name, archived } = location;
  const isSite = entityType === 'sites';

  return (
    <View style={[styles.row, style]}>
      <Icon name={isSite ? 'business' : 'location-outline'} tone={isSite ? 'primary' : 'neutral'} />
      <View style={[layout.wrappingRow, styles.name]}>
        <AppText variant={isSite ? 'heading' : 'body'}>{name}</AppText>
        {archived && <Chip label={t('locations.archived')} tone="neutral" />}
      </View>
      <IconButton
        icon="create-outline"
        tone="primary"
        label={t('locations.renameNamed', { name })}
        onPress={() => onRename({ entityType, id, name })}
      />
      {archived ? (
        <IconButton
          icon="arrow-undo-outline"
          tone="primary"
          label={t('locations.restoreNamed', { name })}
          onPress={() => restoreLocation.mutate({ entityType, location })}
        />
      ) : (
        <IconButton
          icon="trash-outline"
          tone="danger"
          label={t('locations.deleteNamed', { name })}
          onPress={() => removeLocation.mutate({ entityType, location })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md },
  name: { flex: 1, padding: spacing.sm },
});
