import { createScheduleFieldsSchema, isRestart } from '@rondalog/domain/schedules/fields.js';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScrollView } from '../components/form/FormScrollView.js';
import { RecentRounds } from '../components/schedule/RecentRounds.js';
import { ScheduleFields } from '../components/schedule/ScheduleFields.js';
import { Button } from '../components/ui/Button.js';
import { EmptyState } from '../components/ui/EmptyState.js';
import { LiveMessage } from '../components/ui/LiveMessage.js';
import { Notice } from '../components/ui/Notice.js';
import { PendingScreen } from '../components/ui/PendingScreen.js';
import { Screen } from '../components/ui/Screen.js';
import { clearRemovedChoices } from '../hooks/formChoices.js';
import { createFormResolver } from '../hooks/formResolver.js';
import { useCloseScreen } from '../hooks/navigation.js';
import { useDeleteSchedule, useSaveSchedule, useScheduleEditor } from '../hooks/schedules.js';

function getStoredFields(schedule, today) {
  return {
    siteId: schedule?.siteId ?? null,
    zoneId: schedule?.zoneId ?? null,
    templateId: schedule?.templateId ?? null,
    inspectorId: schedule?.inspectorId ?? null,
    interval: schedule?.interval ?? null,
    firstDueDate: schedule?.firstDueDate ?? today,
  };
}

function ScheduleForm({
  title,
  scheduleId,
  schedule,
  recentRounds,
  today,
  sites,
  templates,
  users,
}) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const saveSchedule = useSaveSchedule();
  const deleteSchedule = useDeleteSchedule({ onDeleted: closeScreen });
  // Fields that the user has not changed follow a pull, so saving does not undo a colleague's edit.
  const { control, formState, getValues, setValue, handleSubmit, trigger } = useForm({
    resolver: createFormResolver(createScheduleFieldsSchema(schedule, today)),
    values: getStoredFields(schedule, today),
    resetOptions: { keepDirtyValues: true },
  });
  const { dirtyFields, errors, isSubmitted } = formState;
  const values = useWatch({ control });
  const choices = {
    siteId: sites,
    zoneId: sites.find((site) => site.id === values.siteId)?.zones ?? [],
    templateId: templates,
    inspectorId: users.filter((user) => user.active),
  };
  const isEdited = Object.keys(dirtyFields).length > 0;

  function changeField(fieldName, value) {
    if (fieldName === 'siteId' && value !== values.siteId) {
      setValue('zoneId', null, { shouldDirty: true });
    }
    setValue(fieldName, value, { shouldDirty: true });
    if (isSubmitted) {
      trigger();
    }
  }

  const saveIfValid = handleSubmit((fields) =>
    saveSchedule.mutate({ scheduleId, fields }, { onSuccess: closeScreen }),
  );

  function submitForm() {
    clearRemovedChoices({ getValues, setValue }, choices);
    saveIfValid();
  }

  return (
    <Screen
      title={title}
      footer={
        <>
          {Object.keys(errors).length > 0 && (
            <LiveMessage icon="alert-circle" tone="danger" message={t('schedules.checkFields')} />
          )}
          <Button label={t('common.save')} isBusy={saveSchedule.isPending} onPress={submitForm} />
        </>
      }
    >
      <FormScrollView>
        {schedule?.pauseReason && (
          <Notice
            icon="pause"
            message={t('common.labeledValue', {
              label: t('schedules.paused'),
              value: t(`schedules.pauseReason.${schedule.pauseReason}`),
            })}
          />
        )}
        <ScheduleFields
          choices={choices}
          values={values}
          errors={errors}
          today={today}
          onChange={changeField}
        />
        {isEdited && recentRounds.length > 0 && isRestart(schedule, values) && (
          <Notice message={t('schedules.restartWarning')} />
        )}
        <RecentRounds rounds={recentRounds} />
        {schedule && (
          <Button
            variant="outline"
            tone="danger"
            icon="trash-outline"
            label={t('schedules.delete')}
            onPress={() => deleteSchedule.mutate(schedule)}
          />
        )}
      </FormScrollView>
    </Screen>
  );
}

/** The route's params are `{ scheduleId, isNew }`. */
export function ScheduleEditorScreen({ route }) {
  const { t } = useTranslation();
  const { scheduleId, isNew } = route.params;
  const editor = useScheduleEditor(scheduleId);
  const title = isNew ? t('schedules.new') : t('schedules.edit');
  if (!editor.data) {
    return <PendingScreen title={title} query={editor} />;
  }
  if (!isNew && !editor.data.schedule) {
    return (
      <Screen title={title}>
        <EmptyState icon="calendar-outline" message={t('errors.schedule_deleted')} />
      </Screen>
    );
  }
  return <ScheduleForm title={title} scheduleId={scheduleId} {...editor.data} />;
}
