import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext.js';
import { useAddPasskey } from '../../hooks/passkeys.js';
import { TextPromptModal } from '../modal/TextPromptModal.js';
import { AppText } from '../ui/AppText.js';

export function AddPasskeyModal({ onClose }) {
  const { t } = useTranslation();
  const { deviceName } = useServices().passkeys;
  const addPasskey = useAddPasskey();
  return (
    <TextPromptModal
      storageKey="passkeys"
      title={t('passkeys.add')}
      label={t('passkeys.name')}
      initialText={deviceName}
      submitLabel={t('common.add')}
      autoFocus={false}
      mutation={addPasskey}
      onClose={onClose}
    >
      <AppText variant="secondary">{t('passkeys.sharedPhoneWarning')}</AppText>
    </TextPromptModal>
  );
}
