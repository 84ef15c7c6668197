import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { SectionMovePicker } from '../components/template/MovePickers.js';
import { OutlineList } from '../components/template/OutlineList.js';
import { SectionCard } from '../components/template/SectionCard.js';
import { TemplateDetailsFields } from '../components/template/TemplateDetailsFields.js';
import { TemplateProblems } from '../components/template/TemplateProblems.js';
import { AppText } from '../components/ui/AppText.js';
import { Button } from '../components/ui/Button.js';
import { ButtonRow } from '../components/ui/ButtonRow.js';
import { IconButton } from '../components/ui/IconButton.js';
import { Notice } from '../components/ui/Notice.js';
import { PendingScreen } from '../components/ui/PendingScreen.js';
import { Screen } from '../components/ui/Screen.js';
import { SectionHeading } from '../components/ui/SectionHeading.js';
import { useServices } from '../context/ServicesContext.js';
import { useTemplateEditor, useTemplateOutline } from '../hooks/templateEditor.js';

function TemplateEditor({ navigation, target, draft }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const listRef = useRef(null);
  const editor = useTemplateEditor(draft, showProblems);
  const { id: templateId, version } = draft;

  function showProblems() {
    Keyboard.dismiss();
    listRef.current.scrollToOffset({ offset: 0 });
  }

  function addSection() {
    if (navigation.isFocused()) {
      navigation.navigate('TemplateSection', { templateId, sectionId: createId() });
    }
  }

  return (
    <Screen
      title={version ? t('templates.edit') : t('templates.new')}
      subtitle={version && t('templates.nextVersion', { version: version + 1 })}
      headerAccessory={
        draft.sections.length > 0 && (
          <IconButton
            icon="search"
            label={t('templates.items.find')}
            onPress={() => navigation.navigate('TemplateSearch', { templateId })}
          />
        )
      }
      footer={
        <ButtonRow>
          <Button variant="outline" label={t('common.cancel')} onPress={editor.cancelEditing} />
          <Button
            label={t('common.save')}
            isBusy={editor.isSaving}
            onPress={editor.submitTemplate}
          />
        </ButtonRow>
      }
    >
      <OutlineList
        ref={listRef}
        target={target}
        records={draft.sections}
        CardComponent={SectionCard}
        MovePickerComponent={SectionMovePicker}
        header={
          <>
            <TemplateProblems templateId={templateId} problems={editor.problems} />
            {draft.isOutdated && <Notice message={t('templates.outdatedNotice', { version })} />}
            <TemplateDetailsFields templateId={templateId} form={editor.form} />
            <SectionHeading title={t('templates.sections.heading')} />
          </>
        }
        emptyState={<AppText variant="secondary">{t('templates.sections.empty')}</AppText>}
        ListFooterComponent={
          <Button
            variant="outline"
            icon="add"
            label={t('templates.sections.add')}
            onPress={addSection}
          />
        }
      />
    </Screen>
  );
}

/** The route's params are `{ templateId }`, whose draft must exist: see hooks/templates.js. */
export function TemplateEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const outline = useTemplateOutline(route.params.templateId);
  if (!outline.data) {
    return <PendingScreen title={t('terms.template')} query={outline} />;
  }
  return <TemplateEditor navigation={navigation} target={route.params} draft={outline.data} />;
}
