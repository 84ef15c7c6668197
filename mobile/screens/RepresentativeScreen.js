import { useNavigation } from '@react-navigation/native';
import { MAX_NAME_LENGTH } from '@rondalog/domain/limits.js';
import { representativeSchema } from '@rondalog/domain/representative.js';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { FormScrollView } from '../components/form/FormScrollView.js';
import { FormTextField } from '../components/form/FormTextField.js';
import { PendingInspectionScreen } from '../components/inspection/PendingInspectionScreen.js';
import { AppText } from '../components/ui/AppText.js';
import { Button } from '../components/ui/Button.js';
import { Card } from '../components/ui/Card.js';
import { Screen } from '../components/ui/Screen.js';
import { createFormResolver } from '../hooks/formResolver.js';
import { useReview } from '../hooks/inspections.js';
import { useRepresentativeAutosave } from '../hooks/representatives.js';
import { layout } from '../styles/layout.js';

function RepresentativeForm({ inspectionId, representative: { signerName, role } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { saveFields, ensureSaved } = useRepresentativeAutosave(inspectionId);
  const { control, handleSubmit, getValues, setFocus } = useForm({
    resolver: createFormResolver(representativeSchema),
    defaultValues: { signerName, role },
  });
  const storeFields = () => saveFields(getValues());

  const submitFields = handleSubmit((fields) => {
    Keyboard.dismiss();
    ensureSaved(() => navigation.navigate('RepresentativeSignature', { inspectionId, ...fields }));
  });

  return (
    <Screen
      title={t('representative.title')}
      footer={<Button label={t('representative.next')} onPress={submitFields} />}
    >
      <FormScrollView>
        <AppText>{t('representative.explanation')}</AppText>
        <Card style={layout.column}>
          <FormTextField
            control={control}
            name="signerName"
            label={t('representative.name')}
            maxLength={MAX_NAME_LENGTH}
            onChangeText={storeFields}
            onSubmitEditing={() => setFocus('role')}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="next"
          />
          <FormTextField
            control={control}
            name="role"
            label={t('representative.role')}
            maxLength={MAX_NAME_LENGTH}
            onChangeText={storeFields}
            onSubmitEditing={submitFields}
            autoComplete="off"
            enterKeyHint="done"
          />
        </Card>
      </FormScrollView>
    </Screen>
  );
}

/** The inspector enters who represents the area, before handing over the phone. */
export function RepresentativeScreen({ route }) {
  const { inspectionId } = route.params;
  const { t } = useTranslation();
  const review = useReview(inspectionId);
  // The cached review can predate the last keystrokes, and the form reads its values only once.
  if (!review.isSuccess || !review.isFetchedAfterMount) {
    const title = t('representative.title');
    return <PendingInspectionScreen title={title} inspectionId={inspectionId} query={review} />;
  }
  const { representative } = review.data;
  return <RepresentativeForm inspectionId={inspectionId} representative={representative} />;
}
