import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFeedback } from '../../context/FeedbackContext.js';
import { IMPORT_LIMITS } from '../../format/import.js';
import { useIsConnected } from '../../hooks/network.js';
import { usePickChecklistFile } from '../../hooks/templateImport.js';
import { sizes } from '../../styles/theme.js';
import { TextField } from '../form/TextField.js';
import { AppText } from '../ui/AppText.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Notice } from '../ui/Notice.js';
import { SectionHeading } from '../ui/SectionHeading.js';

export function FileSourceCard() {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const pickFile = usePickChecklistFile();
  return (
    <Card>
      <SectionHeading title={t('import.file.heading')} />
      <AppText variant="secondary">{t('import.file.hint', IMPORT_LIMITS)}</AppText>
      <Button
        icon="document-attach-outline"
        label={t('import.file.choose')}
        disabled={!isConnected}
        isBusy={pickFile.isPending}
        onPress={() => pickFile.mutate()}
      />
      {!isConnected && (
        <Notice tone="neutral" icon="cloud-offline" message={t('import.file.offline')} />
      )}
    </Card>
  );
}

export function PasteSourceCard({ text, onChangeText }) {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();

  async function clearText() {
    const isConfirmed = await requestConfirmation({
      title: t('import.paste.clearTitle'),
      message: t('import.paste.clearMessage'),
      confirmLabel: t('common.clear'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onChangeText('');
    }
  }

  return (
    <Card>
      <SectionHeading title={t('import.paste.heading')} />
      <AppText variant="secondary">{t('import.paste.hint')}</AppText>
      <TextField
        label={t('import.paste.label')}
        placeholder={t('import.paste.placeholder')}
        value={text}
        onChangeText={onChangeText}
        multiline
        autoCorrect={false}
        style={styles.input}
      />
      {text !== '' && (
        <Button
          variant="text"
          tone="danger"
          icon="trash-outline"
          label={t('import.paste.clear')}
          onPress={clearText}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // A fixed height makes a long text scroll inside the field.
  input: { height: sizes.multilineInput * 2 },
});
