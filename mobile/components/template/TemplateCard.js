import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinParts } from '../../format/text.js';
import {
  useDiscardTemplateDraft,
  useDuplicateTemplate,
  useEditTemplate,
  useExportTemplate,
  useToggleTemplateActive,
} from '../../hooks/templates.js';
import { layout } from '../../styles/layout.js';
import { AppText } from '../ui/AppText.js';
import { Card } from '../ui/Card.js';
import { CardAction, CardActions } from '../ui/CardActions.js';
import { Chip } from '../ui/Chip.js';
import { Touchable } from '../ui/Touchable.js';

function TemplateChips({ template }) {
  const { t } = useTranslation();
  const { active, hasDraft, version } = template;
  if (active && !hasDraft) {
    return null;
  }
  const draftLabel = version === null ? t('templates.unsaved') : t('templates.unsavedChanges');
  return (
    <View style={layout.wrappingRow}>
      {!active && <Chip label={t('templates.inactive')} icon="eye-off-outline" tone="neutral" />}
      {hasDraft && <Chip label={draftLabel} icon="create-outline" tone="warning" />}
    </View>
  );
}

function SavedTemplateActions({ template }) {
  const { t } = useTranslation();
  const duplicateTemplate = useDuplicateTemplate();
  const exportTemplate = useExportTemplate();
  const toggleActive = useToggleTemplateActive();
  const copyName = t('templates.copyName', { name: template.name });
  return (
    <>
      <CardAction
        icon="copy-outline"
        label={t('templates.duplicate')}
        onPress={() => duplicateTemplate.mutate({ templateId: template.id, name: copyName })}
      />
      <CardAction
        icon="share-outline"
        label={t('templates.export')}
        isBusy={exportTemplate.isPending}
        onPress={() => exportTemplate.mutate({ templateId: template.id })}
      />
      <CardAction
        icon={template.active ? 'eye-off-outline' : 'eye-outline'}
        label={template.active ? t('templates.deactivate') : t('templates.reactivate')}
        onPress={() => toggleActive.mutate(template)}
      />
    </>
  );
}

/** `template` is a row of listTemplates. */
export const TemplateCard = memo(function TemplateCard({ template }) {
  const { t } = useTranslation();
  const editTemplate = useEditTemplate();
  const discardDraft = useDiscardTemplateDraft();
  const { id: templateId, type, itemCount, version, hasDraft } = template;
  const name = template.name.trim() || t('templates.unnamed');
  const openEditor = () => editTemplate.mutate({ templateId });

  return (
    <Card role="group" aria-label={name}>
      <Touchable onPress={openEditor} style={[layout.row, layout.touchTarget]}>
        <View style={layout.textColumn}>
          <TemplateChips template={template} />
          <AppText variant="heading">{name}</AppText>
          <AppText variant="secondary">
            {joinParts(
              t(`terms.inspectionType.${type}`),
              t('templates.items.count', { count: itemCount }),
              version && t('templates.version', { version }),
            )}
          </AppText>
        </View>
      </Touchable>
      <CardActions>
        <CardAction icon="create-outline" label={t('templates.editAction')} onPress={openEditor} />
        {version !== null && <SavedTemplateActions template={template} />}
        {hasDraft && (
          <CardAction
            icon="trash-outline"
            tone="danger"
            label={t('common.discard')}
            onPress={() => discardDraft.mutate({ templateId })}
          />
        )}
      </CardActions>
    </Card>
  );
});
