import { useTranslation } from 'react-i18next';

import { ChecklistProgress } from '../components/checklist/ChecklistProgress.js';
import { SectionItemList } from '../components/checklist/SectionItemList.js';
import { Button } from '../components/ui/Button.js';
import { ButtonRow } from '../components/ui/ButtonRow.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { PendingScreen } from '../components/ui/PendingScreen.js';
import { Screen } from '../components/ui/Screen.js';
import { StatusChip } from '../components/ui/StatusChip.js';
import { useDraftOutline, useSaveSectionIndex } from '../hooks/drafts.js';

/** The route's `targetItemIndex` or `sectionIndex` selects the section; otherwise it resumes. */
function getSectionIndex({ inspection, sections }, { targetItemIndex, sectionIndex }) {
  if (targetItemIndex !== undefined) {
    return sections.findIndex((section) => section.itemIndexes.includes(targetItemIndex));
  }
  return sectionIndex ?? inspection.currentSectionIndex;
}

function ChecklistRunner({ navigation, params, outline }) {
  const { t } = useTranslation();
  const { inspectionId, targetItemIndex, isOpenedFromReview } = params;
  const { inspection, zone, sections } = outline;
  const sectionIndex = getSectionIndex(outline, params);
  const isReviewNext = isOpenedFromReview || sectionIndex === sections.length - 1;
  useSaveSectionIndex(inspectionId, sectionIndex);

  const openSection = (index) => navigation.replaceParams({ inspectionId, sectionIndex: index });
  const openReview = () => navigation.navigate('Review', { inspectionId });

  return (
    <Screen
      title={zone.name}
      subtitle={inspection.templateName}
      headerAccessory={
        <StatusChip
          label={t('checklist.savedOnPhone')}
          icon="phone-portrait-outline"
          tone="warning"
        />
      }
      footer={
        <ButtonRow>
          {sectionIndex > 0 && (
            <Button
              variant="outline"
              label={t('checklist.previous')}
              onPress={() => openSection(sectionIndex - 1)}
            />
          )}
          {isReviewNext ? (
            <Button label={t('review.title')} onPress={openReview} />
          ) : (
            <Button label={t('checklist.next')} onPress={() => openSection(sectionIndex + 1)} />
          )}
        </ButtonRow>
      }
    >
      <ChecklistProgress
        inspection={inspection}
        sections={sections}
        sectionIndex={sectionIndex}
        onSelectSection={openSection}
      />
      <SectionItemList
        key={`${sectionIndex}/${targetItemIndex}`}
        inspectionId={inspectionId}
        section={sections[sectionIndex]}
        targetItemIndex={targetItemIndex}
        onShowEarlierItems={() =>
          navigation.replaceParams({ inspectionId, sectionIndex, isOpenedFromReview })
        }
      />
    </Screen>
  );
}

export function ChecklistRunnerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const outline = useDraftOutline(route.params.inspectionId);
  if (!outline.isSuccess) {
    return <PendingScreen title={t('checklist.title')} query={outline} />;
  }
  if (outline.data.sections.length === 0) {
    return (
      <Screen title={t('checklist.title')}>
        <EmptyState icon="lock-closed-outline" message={t('errors.inspection_locked')} />
      </Screen>
    );
  }
  return <ChecklistRunner navigation={navigation} params={route.params} outline={outline.data} />;
}
