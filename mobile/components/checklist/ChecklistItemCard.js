import { ANSWER_VALUES, commentSchema } from '@rondalog/domain/answers.js';
import { MAX_COMMENT_LENGTH, MAX_PHOTOS_PER_OWNER } from '@rondalog/domain/limits.js';
import { getItemNumber } from '@rondalog/domain/templates.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { formatItemRequirements } from '../../format/templates.js';
import { useChooseAnswer, useRecordFinding } from '../../hooks/answers.js';
import { usePhotoPicker } from '../../hooks/photos.js';
import { useIsLargeText } from '../../hooks/textSize.js';
import { layout } from '../../styles/layout.js';
import { answerTones } from '../../styles/theme.js';
import { FindingLinks } from '../finding/FindingLinks.js';
import { AutosavedTextField } from '../form/AutosavedTextField.js';
import { ChoiceGroup } from '../form/ChoiceGroup.js';
import { PhotoGrid } from '../photo/PhotoGrid.js';
import { PhotoPickerStatus } from '../photo/PhotoPickerStatus.js';
import { AppText } from '../ui/AppText.js';
import { Card } from '../ui/Card.js';
import { ClearAnswerButton } from './ClearAnswerButton.js';
import { EarlierFindings } from './EarlierFindings.js';
import { ItemActions } from './ItemActions.js';
import { ItemTitle } from './ItemTitle.js';
import { StillOpenModal } from './StillOpenModal.js';

const ANSWER_ICONS = { compliant: 'checkmark', noncompliant: 'close', na: 'remove' };

function ItemHints({ item }) {
  const { t } = useTranslation();
  return (
    <>
      {Boolean(item.guidance) && <AppText variant="secondary">{item.guidance}</AppText>}
      <AppText variant="label" tone="neutral">
        {formatItemRequirements(t, item)}
      </AppText>
    </>
  );
}

function AnswerChoices({ item, onChoose }) {
  const { t } = useTranslation();
  const options = ANSWER_VALUES.map((value) => ({
    value,
    label: t(`terms.answer.${value}`),
    tone: answerTones[value],
    icon: ANSWER_ICONS[value],
  }));
  return (
    <ChoiceGroup
      label={t('checklist.answer')}
      options={options}
      value={item.answer.value}
      onChange={onChoose}
    />
  );
}

/** `item` is an item of loadDraft. */
export function ChecklistItemCard({ inspectionId, item }) {
  const { t } = useTranslation();
  const owner = { ownerType: 'answer', inspectionId, itemId: item.id };
  const picker = usePhotoPicker(owner);
  const chooseAnswer = useChooseAnswer(inspectionId, item, offerStillOpen);
  const recordFinding = useRecordFinding(inspectionId, item);
  const [isOfferingStillOpen, setIsOfferingStillOpen] = useState(false);
  const [isEditingComment, setIsEditingComment] = useState(false);
  const commentInputRef = useRef(null);
  const isLargeText = useIsLargeText();

  const comment = item.commentDraft ?? item.answer.comment;
  const isAtPhotoLimit = item.photos.length >= MAX_PHOTOS_PER_OWNER;
  const hasEarlierFindings =
    item.earlierFindings.length > 0 || item.answer.stillOpenFindingId !== null;
  const clearButton = (
    <ClearAnswerButton answeredAt={item.answer.answeredAt} onPress={() => chooseAnswer(null)} />
  );

  function offerStillOpen() {
    Keyboard.dismiss();
    setIsOfferingStillOpen(true);
  }

  function editComment() {
    setIsEditingComment(true);
    commentInputRef.current?.focus();
  }

  return (
    <Card
      role="group"
      aria-label={t('checklist.item', { number: getItemNumber(item) })}
      tone={answerTones[item.answer.value]}
    >
      <View style={layout.row}>
        <ItemTitle item={item} style={layout.fill} />
        {!isLargeText && clearButton}
      </View>
      <ItemHints item={item} />
      <AnswerChoices item={item} onChoose={chooseAnswer} />
      {isLargeText && item.answer.value !== null && clearButton}
      {(isEditingComment || comment !== '') && (
        <AutosavedTextField
          field={{ inspectionId, itemId: item.id, fieldName: 'comment' }}
          storedText={comment}
          schema={commentSchema}
          label={t('checklist.comment')}
          maxLength={MAX_COMMENT_LENGTH}
          ref={commentInputRef}
          autoFocus={isEditingComment}
          onFocus={() => setIsEditingComment(true)}
          multiline
        />
      )}
      <PhotoGrid photos={item.photos} owner={owner} isCompact />
      <PhotoPickerStatus picker={picker} isAtLimit={isAtPhotoLimit} />
      <FindingLinks findings={item.findings} findingDrafts={item.findingDrafts} />
      {hasEarlierFindings && <EarlierFindings inspectionId={inspectionId} item={item} />}
      <ItemActions
        picker={picker}
        isAtPhotoLimit={isAtPhotoLimit}
        onComment={editComment}
        onFinding={recordFinding}
      />
      {isOfferingStillOpen && (
        <StillOpenModal
          inspectionId={inspectionId}
          item={item}
          onClose={() => setIsOfferingStillOpen(false)}
        />
      )}
    </Card>
  );
}
