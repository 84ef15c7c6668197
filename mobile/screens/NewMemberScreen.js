import { useNavigation } from '@react-navigation/native';
import { MAX_NAME_LENGTH } from '@rondalog/domain/limits.js';
import { ROLES } from '@rondalog/domain/team.js';
import { newUserSchema } from '@rondalog/domain/users.js';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '../components/form/ChoiceGroup.js';
import { Field } from '../components/form/Field.js';
import { FormScrollView } from '../components/form/FormScrollView.js';
import { FormTextField } from '../components/form/FormTextField.js';
import { TeamChangeButton } from '../components/team/TeamChangeButton.js';
import { AppText } from '../components/ui/AppText.js';
import { Card } from '../components/ui/Card.js';
import { Screen } from '../components/ui/Screen.js';
import { formatError } from '../format/errors.js';
import { createFormResolver } from '../hooks/formResolver.js';
import { useAddMember } from '../hooks/members.js';
import { useUnsubmittedText } from '../hooks/textFields.js';
import { layout } from '../styles/layout.js';

const EMPTY_FIELDS = { displayName: '', email: '', role: 'inspector' };

function RoleField({ control, onChange }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'role' });
  const options = ROLES.map((role) => ({ value: role, label: t(`terms.role.${role}`) }));

  function changeRole(role) {
    field.onChange(role);
    onChange();
  }

  return (
    <Field label={t('team.role')}>
      <ChoiceGroup
        label={t('team.role')}
        options={options}
        value={field.value}
        onChange={changeRole}
      />
      <AppText variant="secondary">{t(`team.roles.${field.value}.description`)}</AppText>
    </Field>
  );
}

/** `storedForm` keeps the fields as JSON text. */
function NewMemberForm({ storedForm }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addMember = useAddMember({ onSuccess: () => storedForm.discardText() });
  const { control, handleSubmit, getValues, setFocus } = useForm({
    resolver: createFormResolver(newUserSchema),
    defaultValues: storedForm.text ? JSON.parse(storedForm.text) : EMPTY_FIELDS,
  });

  function storeFields() {
    addMember.reset();
    storedForm.saveText(JSON.stringify(getValues()));
  }

  const openMember = ({ id }) => navigation.replace('Member', { userId: id, isNew: true });
  const submitFields = handleSubmit((fields) =>
    addMember.mutate(fields, { onSuccess: openMember }),
  );

  return (
    <Screen
      title={t('team.add')}
      footer={
        <TeamChangeButton
          label={t('team.addAndEmail')}
          isBusy={addMember.isPending}
          onPress={submitFields}
        />
      }
    >
      <FormScrollView>
        <Card style={layout.column}>
          <FormTextField
            control={control}
            name="displayName"
            label={t('team.name')}
            maxLength={MAX_NAME_LENGTH}
            onChangeText={storeFields}
            onSubmitEditing={() => setFocus('email')}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="next"
          />
          <FormTextField
            control={control}
            name="email"
            label={t('account.email')}
            errorMessage={addMember.error && formatError(t, addMember.error)}
            onChangeText={storeFields}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
          />
          <RoleField control={control} onChange={storeFields} />
        </Card>
        <AppText variant="secondary">{t('team.addExplanation')}</AppText>
      </FormScrollView>
    </Screen>
  );
}

export function NewMemberScreen() {
  const { t } = useTranslation();
  const storedForm = useUnsubmittedText('newMember');
  if (storedForm.text === undefined) {
    return <Screen title={t('team.add')} />;
  }
  return <NewMemberForm storedForm={storedForm} />;
}
