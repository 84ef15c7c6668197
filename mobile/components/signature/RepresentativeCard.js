import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinParts } from '../../format/text.js';
import { useRemoveRepresentative } from '../../hooks/representatives.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../ui/AppText.js';
import { Button } from '../ui/Button.js';
import { ButtonRow } from '../ui/ButtonRow.js';
import { Card, LinkCard } from '../ui/Card.js';
import { DisabledReason } from '../ui/DisabledReason.js';
import { Icon } from '../ui/Icon.js';
import { RepresentativeSignatureCard } from './RepresentativeSignatureCard.js';

/**
 * The area's `representative` on Review & Sign. They cannot sign while `blockerCount` is above 0,
 * because resolving a blocker would clear their signature.
 */
export function RepresentativeCard({ inspectionId, representative, blockerCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const removal = useRemoveRepresentative(inspectionId);
  const { signerName, role, status, signature } = representative;
  const isBlocked = blockerCount > 0;
  const openForm = () => navigation.navigate('Representative', { inspectionId });
  const removeButton = (
    <Button
      variant="outline"
      tone="danger"
      label={t('representative.remove')}
      aria-label={t('representative.removeLabel')}
      onPress={() => removal.mutate()}
    />
  );

  if (status === 'absent') {
    return (
      <LinkCard aria-label={t('representative.add')} onPress={openForm}>
        <Icon name="person-add-outline" tone="primary" />
        <View style={layout.fill}>
          <AppText tone="primary">{t('representative.add')}</AppText>
          <AppText variant="secondary">{t('representative.optional')}</AppText>
        </View>
      </LinkCard>
    );
  }
  if (status === 'signed') {
    return (
      <RepresentativeSignatureCard signature={signature}>
        {removeButton}
      </RepresentativeSignatureCard>
    );
  }
  return (
    <Card tone="warning">
      <AppText variant="heading">{t('representative.title')}</AppText>
      <AppText>{joinParts(signerName.trim(), role.trim())}</AppText>
      <AppText tone="warning">{t(`representative.status.${status}`)}</AppText>
      <DisabledReason reason={isBlocked && t('review.resolveBlockers', { count: blockerCount })} />
      <ButtonRow>
        {removeButton}
        <Button label={t('representative.continue')} disabled={isBlocked} onPress={openForm} />
      </ButtonRow>
    </Card>
  );
}
