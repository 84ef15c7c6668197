import { getItemProblemCode } from '@rondalog/domain/templateDraftProblems.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  formatItemRequirements,
  formatItemText,
  formatTemplateProblem,
} from '../../format/templates.js';
import { joinParts } from '../../format/text.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../ui/AppText.js';
import { NumberBadge } from '../ui/NumberBadge.js';

/** The lines of a card that shows a draft's `item`, which has its `number`. `detail` says where it is. */
export function ItemSummary({ item, detail }) {
  const { t } = useTranslation();
  const problemCode = getItemProblemCode(item);
  return (
    <>
      <View style={layout.row}>
        <NumberBadge number={item.number} />
        <AppText variant="heading" numberOfLines={5}>
          {formatItemText(t, item)}
        </AppText>
      </View>
      {Boolean(item.guidance) && (
        <AppText variant="secondary" numberOfLines={2}>
          {item.guidance}
        </AppText>
      )}
      <AppText variant="label" tone="neutral">
        {joinParts(detail, formatItemRequirements(t, item))}
      </AppText>
      {problemCode && (
        <AppText variant="secondary" tone="danger">
          {formatTemplateProblem(t, problemCode)}
        </AppText>
      )}
    </>
  );
}
