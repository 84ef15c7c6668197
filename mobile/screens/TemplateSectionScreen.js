import { useTranslation } from 'react-i18next';

import { ItemCard } from '../components/template/ItemCard.js';
import { ItemMovePicker } from '../components/template/MovePickers.js';
import { OutlineList } from '../components/template/OutlineList.js';
import { SectionNameField } from '../components/template/SectionNameField.js';
import { AppText } from '../components/ui/AppText.js';
import { Button } from '../components/ui/Button.js';
import { ButtonRow } from '../components/ui/ButtonRow.js';
import { DisabledReason } from '../components/ui/DisabledReason.js';
import { PendingScreen } from '../components/ui/PendingScreen.js';
import { Screen } from '../components/ui/Screen.js';
import { SectionHeading } from '../components/ui/SectionHeading.js';
import { formatItemLimit } from '../format/templates.js';
import { useCloseScreen } from '../hooks/navigation.js';
import { useDeleteSection, useSectionForm } from '../hooks/templateSections.js';

/** The route's params are `{ templateId, sectionId }`. An unknown `sectionId` is a new section. */
export function TemplateSectionScreen({ navigation, route: { params: target } }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const form = useSectionForm(target);
  const deleteSection = useDeleteSection(target.templateId);
  if (!form.data) {
    return <PendingScreen title={t('templates.sections.label')} query={form} />;
  }
  const { section, otherSections, items, templateItemCount } = form.data;
  const limitMessage = formatItemLimit(t, templateItemCount);

  function finishDeleting(isDeleted) {
    if (isDeleted) {
      closeScreen();
    }
  }

  return (
    <Screen
      title={
        section
          ? t('templates.sections.title', { number: section.number })
          : t('templates.sections.new')
      }
      subtitle={t('templates.items.count', { count: items.length })}
      footer={
        <>
          <DisabledReason reason={limitMessage} />
          <ButtonRow>
            <Button variant="outline" label={t('common.done')} onPress={closeScreen} />
            <Button
              label={t('templates.items.add')}
              disabled={limitMessage !== null}
              onPress={() => navigation.navigate('NewTemplateItem', target)}
            />
          </ButtonRow>
        </>
      }
    >
      <OutlineList
        target={target}
        records={items}
        CardComponent={ItemCard}
        MovePickerComponent={ItemMovePicker}
        header={
          <>
            <SectionNameField target={target} section={section} otherSections={otherSections} />
            <SectionHeading title={t('templates.items.heading')} />
          </>
        }
        emptyState={<AppText variant="secondary">{t('templates.items.empty')}</AppText>}
        ListFooterComponent={
          section && (
            <Button
              variant="text"
              tone="danger"
              icon="trash-outline"
              label={t('templates.sections.delete')}
              onPress={() => deleteSection.mutate(section, { onSuccess: finishDeleting })}
            />
          )
        }
      />
    </Screen>
  );
}
