import { createDrawerNavigator } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';

import { AccountScreen } from '../screens/AccountScreen.js';
import { DashboardScreen } from '../screens/DashboardScreen.js';
import { ExportsScreen } from '../screens/ExportsScreen.js';
import { FindingsScreen } from '../screens/FindingsScreen.js';
import { HomeScreen } from '../screens/HomeScreen.js';
import { InspectionsScreen } from '../screens/InspectionsScreen.js';
import { SchedulesScreen } from '../screens/SchedulesScreen.js';
import { SitesScreen } from '../screens/SitesScreen.js';
import { SyncScreen } from '../screens/SyncScreen.js';
import { TeamScreen } from '../screens/TeamScreen.js';
import { TemplatesScreen } from '../screens/TemplatesScreen.js';
import { DrawerContent } from './DrawerContent.js';
import { SUPERVISOR_GROUP_PROPS } from './supervisorGroup.js';

const Drawer = createDrawerNavigator();

export function MainDrawer() {
  const { t } = useTranslation();
  return (
    <Drawer.Navigator
      drawerContent={(drawerProps) => <DrawerContent {...drawerProps} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'slide',
        overlayAccessibilityLabel: t('common.closeMenu'),
      }}
    >
      <Drawer.Screen
        name="Home"
        component={HomeScreen}
        options={{ title: t('home.title'), icon: 'home' }}
      />
      <Drawer.Group {...SUPERVISOR_GROUP_PROPS}>
        <Drawer.Screen
          name="Dashboard"
          component={DashboardScreen}
          options={{ title: t('dashboard.title'), icon: 'stats-chart' }}
        />
      </Drawer.Group>
      <Drawer.Screen
        name="Inspections"
        component={InspectionsScreen}
        options={{ title: t('inspections.title'), icon: 'clipboard' }}
      />
      <Drawer.Screen
        name="Findings"
        component={FindingsScreen}
        options={{ title: t('terms.findings'), icon: 'warning' }}
      />
      <Drawer.Screen
        name="Schedules"
        component={SchedulesScreen}
        options={{ title: t('schedules.title'), icon: 'calendar' }}
      />
      <Drawer.Screen
        name="Exports"
        component={ExportsScreen}
        options={{ title: t('exports.title'), icon: 'download' }}
      />
      <Drawer.Screen
        name="Sites"
        component={SitesScreen}
        options={{ title: t('locations.title'), icon: 'business', startsSection: true }}
      />
      <Drawer.Group {...SUPERVISOR_GROUP_PROPS}>
        <Drawer.Screen
          name="Templates"
          component={TemplatesScreen}
          options={{ title: t('templates.title'), icon: 'list' }}
        />
        <Drawer.Screen
          name="Team"
          component={TeamScreen}
          options={{ title: t('team.title'), icon: 'people' }}
        />
      </Drawer.Group>
      <Drawer.Screen
        name="Sync"
        component={SyncScreen}
        options={{ title: t('sync.title'), icon: 'sync', startsSection: true }}
      />
      <Drawer.Screen
        name="Account"
        component={AccountScreen}
        options={{ title: t('account.title'), icon: 'person' }}
      />
    </Drawer.Navigator>
  );
}
