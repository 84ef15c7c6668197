import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '../../styles/layout.js';
import { AppText } from '../ui/AppText.js';
import { ProgressBar } from '../ui/ProgressBar.js';

export function AnswerProgress({ answeredCount, itemCount, style }) {
  const { t } = useTranslation();
  return (
    <View style={[layout.row, style]}>
      <View style={layout.fill}>
        <ProgressBar
          value={answeredCount}
          maxValue={itemCount}
          label={t('checklist.answeredCount', { answeredCount, itemCount })}
        />
      </View>
      <AppText variant="heading">
        {t('common.fraction', { part: answeredCount, total: itemCount })}
      </AppText>
    </View>
  );
}
