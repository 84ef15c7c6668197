import { useTranslation } from 'react-i18next';

import { useRenameMember } from '../../hooks/members.js';
import { TextPromptModal } from '../modal/TextPromptModal.js';
import { AppText } from '../ui/AppText.js';

export function RenameMemberModal({ member, onClose }) {
  const { t } = useTranslation();
  const renameMember = useRenameMember(member);
  return (
    <TextPromptModal
      storageKey={`users/${member.id}`}
      title={t('team.renameTitle')}
      label={t('team.name')}
      initialText={member.displayName}
      autoCorrect={false}
      mutation={renameMember}
      onClose={onClose}
    >
      <AppText variant="secondary">{t('team.renameEffect')}</AppText>
    </TextPromptModal>
  );
}
