import { reopenReasonSchema } from '@rondalog/domain/actionPlans.js';
import { MAX_LONG_TEXT_LENGTH } from '@rondalog/domain/limits.js';
import { useTranslation } from 'react-i18next';

import { useChangeFindingStatus } from '../../hooks/actionPlans.js';
import { TextPromptModal } from '../modal/TextPromptModal.js';
import { AppText } from '../ui/AppText.js';

/** Asks why the finding of a usePlanForm `form` is reopened, and reopens it. */
export function ReopenModal({ form, onClose }) {
  const { t } = useTranslation();
  const changeStatus = useChangeFindingStatus(form, { onError: undefined });
  return (
    <TextPromptModal
      storageKey={`reopenReason/${form.findingId}`}
      title={t('plans.reopenTitle')}
      label={t('plans.reopenReason')}
      placeholder={t('plans.reopenPlaceholder')}
      submitLabel={t('plans.transition.reopen')}
      schema={reopenReasonSchema}
      maxLength={MAX_LONG_TEXT_LENGTH}
      autoCapitalize="sentences"
      enterKeyHint="enter"
      multiline
      mutation={changeStatus}
      toInput={(reason) => ({ transition: 'reopen', reason })}
      onClose={onClose}
    >
      <AppText variant="secondary">{t('plans.reopenMessage')}</AppText>
    </TextPromptModal>
  );
}
