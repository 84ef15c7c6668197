import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '../../styles/layout.js';
import { AppText } from '../ui/AppText.js';
import { LinkCard } from '../ui/Card.js';

/** The team's name, which opens Name and logo. */
export function BrandingLink({ team }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkCard
      tone="primary"
      aria-label={t('common.labeledValue', { label: t('branding.title'), value: team.name })}
      onPress={() => navigation.navigate('Branding')}
    >
      <View style={layout.textColumn}>
        <AppText variant="heading">{team.name}</AppText>
        <AppText variant="secondary">{t('branding.link')}</AppText>
      </View>
    </LinkCard>
  );
}
