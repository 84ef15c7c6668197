import { getImportBlocker } from '@rondalog/domain/import/preview.js';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ColumnFields } from '../components/import/ColumnFields.js';
import { PreviewList } from '../components/import/PreviewList.js';
import { SheetField } from '../components/import/SheetField.js';
import { SheetStatus } from '../components/import/SheetStatus.js';
import { Button } from '../components/ui/Button.js';
import { DisabledReason } from '../components/ui/DisabledReason.js';
import { IconButton } from '../components/ui/IconButton.js';
import { Screen } from '../components/ui/Screen.js';
import { IMPORT_LIMITS } from '../format/import.js';
import { useChecklistPreview, useFinishImport, useImportSheets } from '../hooks/templateImport.js';
import { layout } from '../styles/layout.js';
import { MAX_BAR_FONT_SCALE } from '../styles/theme.js';

function ImportPreview({ source, sheets, ...screenProps }) {
  const { t } = useTranslation();
  const { checklist, setRowType, setColumn, undoRowChange } = useChecklistPreview(
    sheets.query.data.rows,
  );
  const finishImport = useFinishImport();
  const blocker = getImportBlocker(checklist);

  return (
    <Screen
      {...screenProps}
      headerAccessory={
        <IconButton
          icon="arrow-undo"
          label={t('import.preview.undo')}
          disabled={!undoRowChange}
          onPress={undoRowChange}
        />
      }
      footer={
        <>
          <DisabledReason
            reason={blocker && t(`import.blockers.${blocker}`, IMPORT_LIMITS)}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          />
          <Button
            label={t('import.preview.finish')}
            disabled={blocker !== null}
            isBusy={finishImport.isPending}
            onPress={() => finishImport.mutate({ source, checklist })}
          />
        </>
      }
    >
      <PreviewList checklist={checklist} onChangeRowType={setRowType}>
        <SheetField sheets={sheets} />
        <ColumnFields checklist={checklist} onChange={setColumn} />
      </PreviewList>
    </Screen>
  );
}

/** The route's params are the import's source: `{ file }` or `{ pastedText }`. */
export function ImportPreviewScreen({ route: { params: source } }) {
  const { t } = useTranslation();
  const sheets = useImportSheets(source);
  const screenProps = {
    title: t('import.preview.title'),
    subtitle: source.file?.name ?? t('import.paste.source'),
  };
  if (!sheets.query.data) {
    return (
      <Screen {...screenProps}>
        <ScrollView contentContainerStyle={layout.scrollContent}>
          <SheetField sheets={sheets} />
          <SheetStatus source={source} query={sheets.query} />
        </ScrollView>
      </Screen>
    );
  }
  // The key drops one sheet's corrections when another is selected.
  return <ImportPreview key={sheets.sheetName} source={source} sheets={sheets} {...screenProps} />;
}
