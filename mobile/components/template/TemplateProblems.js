import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  formatItemText,
  formatSectionName,
  formatTemplateProblem,
} from '../../format/templates.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../ui/AppText.js';
import { LinkCard } from '../ui/Card.js';
import { LiveMessage } from '../ui/LiveMessage.js';
import { Notice } from '../ui/Notice.js';
import { NumberBadge } from '../ui/NumberBadge.js';

// The cards are not virtualized. The next problem appears as one is fixed.
const MAX_VISIBLE_PROBLEM_COUNT = 5;

function TemplateProblemCard({ templateId, problem: { code, section, item } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openProblem() {
    if (item) {
      navigation.navigate('TemplateItem', { templateId, itemId: item.id });
    } else {
      navigation.navigate('TemplateSection', { templateId, sectionId: section.id });
    }
  }

  return (
    <LinkCard tone="danger" onPress={openProblem}>
      {item && <NumberBadge number={item.number} />}
      <View style={layout.textColumn}>
        <AppText variant="heading" numberOfLines={2}>
          {item ? formatItemText(t, item) : formatSectionName(t, section)}
        </AppText>
        <AppText variant="secondary">{formatTemplateProblem(t, code)}</AppText>
      </View>
    </LinkCard>
  );
}

/** The first `problems` of listDraftProblems. A tap opens the screen on which one is fixed. */
export function TemplateProblems({ templateId, problems }) {
  const { t } = useTranslation();
  if (problems.length === 0) {
    return null;
  }
  const [{ code, section, item }] = problems;
  if (!section && !item) {
    return <Notice tone="danger" message={formatTemplateProblem(t, code)} />;
  }
  return (
    <>
      <LiveMessage
        icon="alert-circle"
        tone="danger"
        message={t('templates.problemCount', { count: problems.length })}
      />
      {problems.slice(0, MAX_VISIBLE_PROBLEM_COUNT).map((problem, index) => (
        <TemplateProblemCard key={index} templateId={templateId} problem={problem} />
      ))}
    </>
  );
}
