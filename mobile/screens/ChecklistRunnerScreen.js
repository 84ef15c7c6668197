import { useTranslation } from 'react-i18next';

import { ChecklistProgress } from '../components/checklist/ChecklistProgress.js';
import { SectionItemList } from '../components/checklist/SectionItemList.js';
import { PendingInspectionScreen } from '../components/inspection/PendingInspectionScreen.js';
import { SyncChip } from '../components/syncStatus/SyncChip.js';
import { Button } from '../components/ui/Button.js';
import { ButtonRow } from '../components/ui/ButtonRow.js';
import { Screen } from '../components/ui/Screen.js';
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
      headerAccessory={<SyncChip />}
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
  const { inspectionId } = route.params;
  const { t } = useTranslation();
  const outline = useDraftOutline(inspectionId);
  if (!outline.isSuccess) {
    return (
      <PendingInspectionScreen
        title={t('checklist.title')}
        inspectionId={inspectionId}
        query={outline}
      />
    );
  }
  return <ChecklistRunner navigation={navigation} params={route.params} outline={outline.data} />;
}
