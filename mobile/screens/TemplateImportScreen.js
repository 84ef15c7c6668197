import { useTranslation } from 'react-i18next';

import { FormScrollView } from '../components/form/FormScrollView.js';
import { FileSourceCard, PasteSourceCard } from '../components/import/SourceCards.js';
import { Button } from '../components/ui/Button.js';
import { PendingScreen } from '../components/ui/PendingScreen.js';
import { Screen } from '../components/ui/Screen.js';
import { usePastedText, useStoredPastedText } from '../hooks/templateImport.js';

function ImportSources({ navigation, storedText }) {
  const { t } = useTranslation();
  const [pastedText, changePastedText] = usePastedText(storedText);
  return (
    <Screen
      title={t('import.title')}
      footer={
        pastedText.trim() !== '' && (
          <Button
            label={t('import.paste.preview')}
            onPress={() => navigation.navigate('ImportPreview', { pastedText })}
          />
        )
      }
    >
      <FormScrollView>
        <FileSourceCard />
        <PasteSourceCard text={pastedText} onChangeText={changePastedText} />
      </FormScrollView>
    </Screen>
  );
}

export function TemplateImportScreen({ navigation }) {
  const { t } = useTranslation();
  const storedText = useStoredPastedText();
  if (storedText.data === undefined) {
    return <PendingScreen title={t('import.title')} query={storedText} />;
  }
  return <ImportSources navigation={navigation} storedText={storedText.data} />;
}
