import { verifyRequestSchema } from '@rondalog/domain/auth.js';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@rondalog/domain/limits.js';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SignInLayout } from '../components/account/SignInLayout.js';
import { FormTextField } from '../components/form/FormTextField.js';
import { AppText } from '../components/ui/AppText.js';
import { Button } from '../components/ui/Button.js';
import { ButtonRow } from '../components/ui/ButtonRow.js';
import { Notice } from '../components/ui/Notice.js';
import { formatError } from '../format/errors.js';
import { useRequestSignInCode, useSignIn } from '../hooks/account.js';
import { createFormResolver } from '../hooks/formResolver.js';
import { useCloseScreen } from '../hooks/navigation.js';

export function SignInCodeScreen({ route }) {
  const { email } = route.params;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const signIn = useSignIn();
  const requestCode = useRequestSignInCode();
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(verifyRequestSchema),
    defaultValues: { email, code: '' },
  });
  const error = signIn.error ?? requestCode.error;

  const submitCode = handleSubmit((credentials) => {
    requestCode.reset();
    signIn.mutate(credentials);
  });

  function resendCode() {
    signIn.reset();
    requestCode.mutate({ email });
  }

  return (
    <SignInLayout>
      <AppText>
        {t('signIn.codeInstructions', { email, minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
      </AppText>
      <FormTextField
        control={control}
        name="code"
        label={t('signIn.code')}
        errorMessage={error && formatError(t, error)}
        onSubmitEditing={submitCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      {requestCode.isSuccess && (
        <Notice tone="success" icon="mail-outline" message={t('signIn.codeResent')} />
      )}
      <Button label={t('signIn.submit')} isBusy={signIn.isPending} onPress={submitCode} />
      <ButtonRow>
        <Button variant="text" label={t('signIn.changeEmail')} onPress={closeScreen} />
        <Button
          variant="text"
          label={t('signIn.resendCode')}
          isBusy={requestCode.isPending}
          onPress={resendCode}
        />
      </ButtonRow>
    </SignInLayout>
  );
}
