import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button.js';

export function NewInspectionButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="add"
      label={t('inspections.new')}
      onPress={() => navigation.navigate('NewInspection')}
    />
  );
}
