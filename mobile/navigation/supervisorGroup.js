import { isSupervisor } from '@rondalog/domain/permissions.js';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/ui/Button.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { PendingScreen } from '../components/ui/PendingScreen.js';
import { Screen } from '../components/ui/Screen.js';
import { useProfile } from '../hooks/account.js';

/** Shows `children` to a supervisor, and an explanation to a user who is demoted meanwhile. */
function SupervisorGuard({ navigation, options, children }) {
  const { t } = useTranslation();
  const profile = useProfile();
  if (!profile.data) {
    return <PendingScreen title={options.title} query={profile} />;
  }
  if (isSupervisor(profile.data.user)) {
    return children;
  }
  return (
    <Screen title={t('account.supervisorsOnly')}>
      <EmptyState icon="lock-closed-outline" message={t('account.noLongerSupervisor')}>
        <Button
          label={t('account.goHome')}
          onPress={() => navigation.navigate('Main', { screen: 'Home' }, { pop: true })}
        />
      </EmptyState>
    </Screen>
  );
}

/** The props of a drawer's or a stack's Group whose screens are only for supervisors. */
export const SUPERVISOR_GROUP_PROPS = {
  screenOptions: { isSupervisorOnly: true },
  screenLayout: (layoutProps) => <SupervisorGuard {...layoutProps} />,
};
