import { DrawerContentScrollView, useDrawerStatus } from '@react-navigation/drawer';
import { isSupervisor } from '@rondalog/domain/permissions.js';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProfileHeader } from '../components/account/ProfileHeader.js';
import { AppText } from '../components/ui/AppText.js';
import { Icon } from '../components/ui/Icon.js';
import { Touchable } from '../components/ui/Touchable.js';
import { useProfile, useSignOut } from '../hooks/account.js';
import { layout } from '../styles/layout.js';
import { colors, MAX_DRAWER_FONT_SCALE, radii, sizes, spacing, tones } from '../styles/theme.js';

function DrawerEntry({ label, icon, isSelected = false, onPress }) {
  const tone = isSelected ? 'primary' : undefined;
  return (
    <Touchable
      role="menuitem"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[layout.row, styles.entry, isSelected && styles.selectedEntry]}
    >
      <Icon name={icon} size={sizes.largeIcon} tone={tone} />
      <AppText
        variant={isSelected ? 'heading' : 'body'}
        tone={tone}
        maxFontSizeMultiplier={MAX_DRAWER_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** Lists the drawer's screens by their `title`, `icon`, `startsSection` and `isSupervisorOnly` options. */
export function DrawerContent({ state, descriptors, navigation }) {
  const { t } = useTranslation();
  const profile = useProfile().data;
  const signOut = useSignOut();
  // A closed drawer is only moved off the screen, so it must be hidden from screen readers.
  const isClosed = useDrawerStatus() === 'closed';
  const hasSupervisorRole = profile && isSupervisor(profile.user);
  const visibleRoutes = state.routes.filter(
    (route) => hasSupervisorRole || !descriptors[route.key].options.isSupervisorOnly,
  );

  function openScreen(routeName) {
    navigation.navigate(routeName);
    navigation.closeDrawer();
  }

  return (
    <DrawerContentScrollView aria-hidden={isClosed} contentContainerStyle={styles.content}>
      <View style={styles.profile}>{profile && <ProfileHeader {...profile} />}</View>
      <View role="menu" style={styles.entries}>
        {visibleRoutes.map((route) => (
          <Fragment key={route.key}>
            {descriptors[route.key].options.startsSection && <View style={styles.divider} />}
            <DrawerEntry
              label={descriptors[route.key].options.title}
              icon={descriptors[route.key].options.icon}
              isSelected={route === state.routes[state.index]}
              onPress={() => openScreen(route.name)}
            />
          </Fragment>
        ))}
      </View>
      <DrawerEntry
        label={t('account.signOut')}
        icon="log-out-outline"
        onPress={() => signOut.mutate()}
      />
    </DrawerContentScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm },
  profile: { paddingVertical: spacing.lg, borderBottomWidth: 1, borderColor: colors.border },
  entries: { flexGrow: 1, gap: spacing.xs },
  divider: { borderTopWidth: 1, borderColor: colors.border },
  entry: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    gap: spacing.lg,
    borderRadius: radii.pill,
  },
  selectedEntry: { backgroundColor: tones.primary.tint },
});
