import { useTranslation } from 'react-i18next';

import { useSaveLocationName } from '../../hooks/locations.js';
import { TextPromptModal } from '../modal/TextPromptModal.js';

/**
 * Asks for a location's name. `target` is `{ entityType, id, name }` to rename one, or
 * `{ entityType, siteId }` to create one, whose id is then passed to the optional `onSaved`.
 */
export function LocationNameModal({ target, onSaved, onClose }) {
  const { t } = useTranslation();
  const { entityType, id, siteId } = target;
  const saveName = useSaveLocationName();
  return (
    <TextPromptModal
      storageKey={`${entityType}/${id ?? siteId ?? ''}`}
      title={t(`locations.${entityType}.${id ? 'rename' : 'add'}`)}
      label={t(`locations.${entityType}.name`)}
      placeholder={t(`locations.${entityType}.namePlaceholder`)}
      initialText={target.name}
      mutation={saveName}
      toInput={(name) => ({ ...target, name })}
      onSaved={onSaved}
      onClose={onClose}
    />
  );
}
