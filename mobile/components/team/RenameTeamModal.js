import { useTranslation } from 'react-i18next';

import { useRenameTeam } from '../../hooks/team.js';
import { TextPromptModal } from '../modal/TextPromptModal.js';

export function RenameTeamModal({ team, onClose }) {
  const { t } = useTranslation();
  const renameTeam = useRenameTeam();
  return (
    <TextPromptModal
      storageKey={`teams/${team.id}`}
      title={t('branding.renameTitle')}
      label={t('branding.name')}
      initialText={team.name}
      autoCorrect={false}
      mutation={renameTeam}
      onClose={onClose}
    />
  );
}
