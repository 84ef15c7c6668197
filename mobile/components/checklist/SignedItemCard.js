import { formatTimestamp } from '@rondalog/domain/time.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '../../styles/layout.js';
import { answerTones } from '../../styles/theme.js';
import { StillOpenLabel } from '../finding/StillOpenLabel.js';
import { PhotoGrid } from '../photo/PhotoGrid.js';
import { AppText } from '../ui/AppText.js';
import { Card } from '../ui/Card.js';
import { LabeledValue } from '../ui/LabeledValue.js';
import { ItemTitle } from './ItemTitle.js';

/** A read-only item of signed content. `stillOpenFinding` is undefined unless its answer links to one. */
export function SignedItemCard({ item, stillOpenFinding }) {
  const { t } = useTranslation();
  const { value, answeredAt, comment } = item.answer;
  return (
    <Card tone={answerTones[value]}>
      <ItemTitle item={item} />
      <View accessible style={[layout.wrappingRow, layout.spaceBetween]}>
        <AppText variant="label" tone={answerTones[value] ?? 'warning'}>
          {t(`terms.answer.${value ?? 'unanswered'}`)}
        </AppText>
        {answeredAt && <AppText variant="secondary">{formatTimestamp(answeredAt)}</AppText>}
      </View>
      {stillOpenFinding && <StillOpenLabel finding={stillOpenFinding} />}
      <LabeledValue label={t('checklist.comment')} value={comment} />
      <PhotoGrid photos={item.photos} isCompact />
    </Card>
  );
}
