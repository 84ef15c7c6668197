import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_NAME_LENGTH } from '@rondalog/domain/limits.js';
import { nameSchema } from '@rondalog/domain/text.js';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { z } from 'zod';

import { formatError } from '../../format/errors.js';
import { useSaveLocationName } from '../../hooks/locations.js';
import { useUnsubmittedText } from '../../hooks/textFields.js';
import { layout } from '../../styles/layout.js';
import { FormTextField } from '../form/FormTextField.js';
import { ModalCard } from '../modal/ModalCard.js';
import { Button } from '../ui/Button.js';
import { ButtonRow } from '../ui/ButtonRow.js';

const resolver = zodResolver(z.object({ name: nameSchema }));

function LocationNameForm({ target, storedName, onSaved, onClose }) {
  const { t } = useTranslation();
  const { entityType, id } = target;
  const saveName = useSaveLocationName();
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { name: storedName.text ?? target.name ?? '' },
  });

  function discardAndClose() {
    storedName.discardText();
    onClose();
  }

  function finishSaving(createdId) {
    discardAndClose();
    onSaved?.(createdId);
  }

  function changeName(text) {
    saveName.reset();
    storedName.saveText(text);
  }

  const submitName = handleSubmit(({ name }) =>
    saveName.mutate({ ...target, name }, { onSuccess: finishSaving }),
  );

  return (
    <ModalCard title={t(`locations.${entityType}.${id ? 'rename' : 'add'}`)} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled" style={layout.fitContent}>
        <FormTextField
          control={control}
          name="name"
          label={t(`locations.${entityType}.name`)}
          placeholder={t(`locations.${entityType}.namePlaceholder`)}
          maxLength={MAX_NAME_LENGTH}
          errorMessage={saveName.error && formatError(t, saveName.error)}
          onChangeText={changeName}
          onSubmitEditing={submitName}
          autoCapitalize="words"
          enterKeyHint="done"
          autoFocus
        />
      </ScrollView>
      <ButtonRow>
        <Button variant="outline" label={t('common.cancel')} onPress={discardAndClose} />
        <Button label={t('common.save')} isBusy={saveName.isPending} onPress={submitName} />
      </ButtonRow>
    </ModalCard>
  );
}

/**
 * Asks for a location's name. `target` is `{ entityType, id, name }` to rename one, or
 * `{ entityType, siteId }` to create one, whose id is then passed to the optional `onSaved`.
 */
export function LocationNameModal({ target, onSaved, onClose }) {
  const storedName = useUnsubmittedText(`${target.entityType}/${target.id ?? target.siteId ?? ''}`);
  if (storedName.text === undefined) {
    return null;
  }
  return (
    <LocationNameForm target={target} storedName={storedName} onSaved={onSaved} onClose={onClose} />
  );
}
