import { MAX_COMMENT_LENGTH } from '@rondalog/domain/limits.js';
import { isSupervisor } from '@rondalog/domain/permissions.js';
import { voidReasonSchema } from '@rondalog/domain/voids.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../hooks/account.js';
import { useVoidInspection } from '../../hooks/voids.js';
import { TextPromptModal } from '../modal/TextPromptModal.js';
import { Button } from '../ui/Button.js';

function VoidModal({ inspectionId, onClose }) {
  const { t } = useTranslation();
  const voidInspection = useVoidInspection();
  return (
    <TextPromptModal
      storageKey={`voidReason/${inspectionId}`}
      title={t('voids.title')}
      message={t('voids.consequences')}
      label={t('terms.reason')}
      placeholder={t('voids.placeholder')}
      submitLabel={t('voids.confirm')}
      submitTone="danger"
      schema={voidReasonSchema}
      maxLength={MAX_COMMENT_LENGTH}
      autoCapitalize="sentences"
      enterKeyHint="enter"
      // The keyboard would scroll the message out of view before it is read.
      autoFocus={false}
      multiline
      mutation={voidInspection}
      toInput={(reason) => ({ inspectionId, reason })}
      onClose={onClose}
    />
  );
}

/** Lets a supervisor void `inspection`, a row of listInspections. */
export function VoidButton({ inspection }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [isModalOpen, setIsModalOpen] = useState(false);
  // The modal stays mounted without the button, so a pulled void does not remove the typed reason.
  return (
    <>
      {user && isSupervisor(user) && !inspection.isVoided && (
        <Button
          variant="text"
          tone="danger"
          icon="ban-outline"
          label={t('voids.action')}
          onPress={() => setIsModalOpen(true)}
        />
      )}
      {isModalOpen && (
        <VoidModal inspectionId={inspection.id} onClose={() => setIsModalOpen(false)} />
      )}
    </>
  );
}
