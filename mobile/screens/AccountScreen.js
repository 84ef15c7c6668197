import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmailSection } from '../components/account/EmailSection.js';
import { LanguageSection } from '../components/account/LanguageSection.js';
import { PasskeySection } from '../components/account/PasskeySection.js';
import { ProfileHeader } from '../components/account/ProfileHeader.js';
import { SyncChip } from '../components/syncStatus/SyncChip.js';
import { Button } from '../components/ui/Button.js';
import { Card } from '../components/ui/Card.js';
import { LabeledValue } from '../components/ui/LabeledValue.js';
import { QueryState } from '../components/ui/QueryState.js';
import { Screen } from '../components/ui/Screen.js';
import { SectionHeading } from '../components/ui/SectionHeading.js';
import { useServices } from '../context/ServicesContext.js';
import { useProfile, useSignOut } from '../hooks/account.js';
import { layout } from '../styles/layout.js';

function AccountDetails({ user, team }) {
  const { t } = useTranslation();
  const { apiUrl, appVersion, clock } = useServices();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.scrollContent}>
      <Card>
        <ProfileHeader user={user} team={team} />
        <LabeledValue label={t('account.email')} value={user.email} />
      </Card>
      <LanguageSection />
      <EmailSection user={user} />
      <PasskeySection />
      <SectionHeading title={t('account.thisPhone')} />
      <Card>
        <LabeledValue label={t('account.reportTimeZone')} value={clock.getTimeZone()} />
        <LabeledValue label={t('account.server')} value={apiUrl} />
        <LabeledValue label={t('account.appVersion')} value={appVersion} />
      </Card>
    </ScrollView>
  );
}

export function AccountScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const signOut = useSignOut();

  return (
    <Screen
      title={t('account.title')}
      headerAccessory={<SyncChip />}
      footer={
        <Button
          variant="outline"
          icon="log-out-outline"
          label={t('account.signOut')}
          onPress={() => signOut.mutate()}
        />
      }
    >
      {profile.isSuccess ? <AccountDetails {...profile.data} /> : <QueryState query={profile} />}
    </Screen>
  );
}
