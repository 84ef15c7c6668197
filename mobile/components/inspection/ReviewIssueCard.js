import { useNavigation } from '@react-navigation/native';
import { getItemNumber } from '@rondalog/domain/templates.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOpenFindingEditor } from '../../hooks/navigation.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../ui/AppText.js';
import { LinkCard } from '../ui/Card.js';
import { NumberBadge } from '../ui/NumberBadge.js';

/** One blocker or warning of loadReview. A tap opens the screen on which it is resolved. */
export function ReviewIssueCard({ inspectionId, issue, tone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openFindingEditor = useOpenFindingEditor();
  const { reason, item, findingId, fieldName } = issue;

  function openIssue() {
    if (findingId) {
      openFindingEditor({ id: findingId, inspectionId, itemId: item?.id ?? null });
    } else if (item) {
      navigation.popTo('ChecklistRunner', {
        inspectionId,
        targetItemIndex: item.order,
        isOpenedFromReview: true,
      });
    } else {
      navigation.navigate('DraftDetails', { inspectionId });
    }
  }

  return (
    <LinkCard tone={tone} onPress={openIssue}>
      {item && <NumberBadge number={getItemNumber(item)} />}
      <View style={layout.textColumn}>
        <AppText variant="heading">
          {item?.text ?? (fieldName ? t(`terms.${fieldName}`) : t('findings.noItem'))}
        </AppText>
        <AppText variant="secondary">{t(`review.issue.${reason}`)}</AppText>
      </View>
    </LinkCard>
  );
}
