import { codeRequestSchema } from '@rondalog/domain/auth.js';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PasskeySignIn } from '../components/account/PasskeySignIn.js';
import { SignInLayout } from '../components/account/SignInLayout.js';
import { FormTextField } from '../components/form/FormTextField.js';
import { AppText } from '../components/ui/AppText.js';
import { Button } from '../components/ui/Button.js';
import { formatError } from '../format/errors.js';
import { useRequestSignInCode } from '../hooks/account.js';
import { createFormResolver } from '../hooks/formResolver.js';

export function SignInEmailScreen({ navigation }) {
  const { t } = useTranslation();
  const requestCode = useRequestSignInCode();
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(codeRequestSchema),
    defaultValues: { email: '' },
  });

  const openCodeStep = (email) => navigation.navigate('SignInCode', { email });
  const sendCode = handleSubmit(({ email }) =>
    requestCode.mutate({ email }, { onSuccess: () => openCodeStep(email) }),
  );
  const skipSending = handleSubmit(({ email }) => openCodeStep(email));

  return (
    <SignInLayout>
      <AppText>{t('signIn.emailInstructions')}</AppText>
      <FormTextField
        control={control}
        name="email"
        label={t('account.email')}
        errorMessage={requestCode.error && formatError(t, requestCode.error)}
        onSubmitEditing={sendCode}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button label={t('signIn.sendCode')} isBusy={requestCode.isPending} onPress={sendCode} />
      <Button variant="text" label={t('signIn.haveCode')} onPress={skipSending} />
      <PasskeySignIn />
    </SignInLayout>
  );
}
