import { MAX_NAME_LENGTH } from '@rondalog/domain/limits.js';
import { nameSchema } from '@rondalog/domain/text.js';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { z } from 'zod';

import { formatError } from '../../format/errors.js';
import { createFormResolver } from '../../hooks/formResolver.js';
import { useUnsubmittedText } from '../../hooks/textFields.js';
import { layout } from '../../styles/layout.js';
import { FormTextField } from '../form/FormTextField.js';
import { AppText } from '../ui/AppText.js';
import { Button } from '../ui/Button.js';
import { ButtonRow } from '../ui/ButtonRow.js';
import { ModalCard } from './ModalCard.js';

function TextPromptForm({
  title,
  message,
  initialText = '',
  schema = nameSchema,
  submitLabel,
  submitTone,
  storedText,
  mutation,
  toInput = (text) => text,
  onSaved,
  onClose,
  children,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(z.object({ text: schema })),
    defaultValues: { text: storedText.text ?? initialText },
  });

  function discardAndClose() {
    storedText.discardText();
    onClose();
  }

  function finishSaving(result) {
    discardAndClose();
    onSaved?.(result);
  }

  function changeText(text) {
    mutation.reset();
    storedText.saveText(text);
  }

  const submitText = handleSubmit(({ text }) =>
    mutation.mutate(toInput(text), { onSuccess: finishSaving }),
  );

  return (
    <ModalCard title={title} onClose={onClose}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={layout.fitContent}
        contentContainerStyle={layout.column}
      >
        {message && <AppText>{message}</AppText>}
        <FormTextField
          control={control}
          name="text"
          maxLength={MAX_NAME_LENGTH}
          errorMessage={mutation.error && formatError(t, mutation.error)}
          onChangeText={changeText}
          onSubmitEditing={submitText}
          autoCapitalize="words"
          enterKeyHint="done"
          autoFocus
          {...fieldProps}
        />
        {children}
      </ScrollView>
      <ButtonRow>
        <Button variant="outline" label={t('common.cancel')} onPress={discardAndClose} />
        <Button
          label={submitLabel ?? t('common.save')}
          tone={submitTone}
          isBusy={mutation.isPending}
          onPress={submitText}
        />
      </ButtonRow>
    </ModalCard>
  );
}

/**
 * Asks for a text, runs `mutation` with it or with `toInput(text)`, and passes the result to the
 * optional `onSaved`. Typed text is kept under `storageKey` until it is saved or cancelled.
 * `message` goes above the field and `children` below it. The field takes any other props, such as
 * `label`. `schema` replaces the rules for a name.
 */
export function TextPromptModal({ storageKey, ...formProps }) {
  const storedText = useUnsubmittedText(storageKey);
  if (storedText.text === undefined) {
    return null;
  }
  return <TextPromptForm storedText={storedText} {...formProps} />;
}
