import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { usePullToRefresh } from '../../hooks/sync.js';
import { colors, radii, spacing } from '../../styles/theme.js';
import { Button } from '../ui/Button.js';
import { LocationRow } from './LocationRow.js';

/** Draws each of `sites` as one card of virtualized rows. `onEditName` takes a modal's target. */
export function SiteList({ sites, onEditName, ...listProps }) {
  const { t } = useTranslation();
  const refreshProps = usePullToRefresh();
  return (
    <SectionList
      sections={sites.map((site) => ({ key: site.id, site, data: site.zones }))}
      renderSectionHeader={({ section }) => (
        <LocationRow
          entityType="sites"
          location={section.site}
          onRename={onEditName}
          style={[styles.cardRow, styles.cardTop]}
        />
      )}
      renderItem={({ item: zone }) => (
        <LocationRow
          entityType="zones"
          location={zone}
          onRename={onEditName}
          style={styles.cardRow}
        />
      )}
      renderSectionFooter={({ section }) => (
        <View style={[styles.cardRow, styles.cardBottom]}>
          <Button
            variant="text"
            icon="add"
            label={t('locations.zones.add')}
            aria-label={t('locations.addZoneTo', { name: section.site.name })}
            onPress={() => onEditName({ entityType: 'zones', siteId: section.site.id })}
          />
        </View>
      )}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.listHeader}
      {...refreshProps}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.md },
  listHeader: { marginBottom: spacing.md },
  cardRow: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  cardTop: {
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  cardBottom: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
