import { getItemNumber } from '@rondalog/domain/templates.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '../../styles/layout.js';
import { PhotoGrid } from '../photo/PhotoGrid.js';
import { AppText } from '../ui/AppText.js';
import { Card } from '../ui/Card.js';
import { IconButton } from '../ui/IconButton.js';
import { LabeledValue } from '../ui/LabeledValue.js';
import { RepeatChip } from './RepeatChip.js';
import { SeverityChip } from './SeverityChip.js';

/** A finding of signed content. `item` is undefined if it has none; `onEdit` is optional. */
export function SignedFindingCard({ finding, item, onEdit, children }) {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={layout.row}>
        <View style={[layout.wrappingRow, layout.fill]}>
          <SeverityChip severity={finding.severity} />
          {finding.repeatOf && <RepeatChip />}
          <AppText variant="secondary">
            {item ? t('checklist.item', { number: getItemNumber(item) }) : t('findings.noItem')}
          </AppText>
        </View>
        {onEdit && (
          <IconButton
            icon="create-outline"
            tone="primary"
            label={t('findings.edit')}
            onPress={onEdit}
          />
        )}
      </View>
      <AppText variant="heading">{finding.description}</AppText>
      <LabeledValue label={t('terms.immediateAction')} value={finding.immediateAction} />
      <PhotoGrid photos={finding.photos} isCompact />
      {children}
    </Card>
  );
}
