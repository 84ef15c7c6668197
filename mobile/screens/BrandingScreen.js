import { getTeamLogo } from '@rondalog/domain/logos.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { RenameTeamModal } from '../components/team/RenameTeamModal.js';
import { TeamChangeButton } from '../components/team/TeamChangeButton.js';
import { TeamLogo } from '../components/team/TeamLogo.js';
import { AppText } from '../components/ui/AppText.js';
import { Button } from '../components/ui/Button.js';
import { Card } from '../components/ui/Card.js';
import { LabeledValue } from '../components/ui/LabeledValue.js';
import { PendingScreen } from '../components/ui/PendingScreen.js';
import { Screen } from '../components/ui/Screen.js';
import { useIsConnected } from '../hooks/network.js';
import { usePickLogo, useRemoveLogo, useTeam } from '../hooks/team.js';
import { layout } from '../styles/layout.js';

function NameCard({ team, disabled }) {
  const { t } = useTranslation();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <Card>
      <LabeledValue label={t('branding.name')} value={team.name} />
      <Button
        variant="outline"
        icon="create-outline"
        label={t('team.rename')}
        disabled={disabled}
        onPress={() => setIsRenaming(true)}
      />
      {isRenaming && <RenameTeamModal team={team} onClose={() => setIsRenaming(false)} />}
    </Card>
  );
}

function LogoCard({ logo, disabled }) {
  const { t } = useTranslation();
  const removal = useRemoveLogo();
  if (!logo) {
    return (
      <Card>
        <LabeledValue label={t('branding.logo')} value={t('branding.noLogo')} />
      </Card>
    );
  }
  return (
    <Card>
      <AppText variant="secondary">{t('branding.logo')}</AppText>
      <TeamLogo logo={logo} />
      <Button
        variant="outline"
        tone="danger"
        label={t('branding.remove')}
        disabled={disabled}
        isBusy={removal.isPending}
        onPress={() => removal.mutate()}
      />
    </Card>
  );
}

export function BrandingScreen() {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const team = useTeam();
  const logoPick = usePickLogo();
  if (!team.isSuccess) {
    return <PendingScreen title={t('branding.title')} query={team} />;
  }
  const logo = getTeamLogo(team.data);

  return (
    <Screen
      title={t('branding.title')}
      footer={
        <TeamChangeButton
          icon="image-outline"
          label={logo ? t('branding.replace') : t('branding.choose')}
          isBusy={logoPick.isPending}
          onPress={() => logoPick.mutate()}
        />
      }
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.scrollContent}>
        <NameCard team={team.data} disabled={!isConnected} />
        <LogoCard logo={logo} disabled={!isConnected} />
        <AppText variant="secondary">{t('branding.explanation')}</AppText>
      </ScrollView>
    </Screen>
  );
}
