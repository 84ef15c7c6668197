import { actionPlanFieldsSchema } from '@rondalog/domain/actionPlans.js';
import { MAX_NAME_LENGTH } from '@rondalog/domain/limits.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useMembers } from '../../hooks/members.js';
import { spacing } from '../../styles/theme.js';
import { BoundTextField } from '../form/AutosavedTextField.js';
import { PickerModal } from '../modal/PickerModal.js';
import { Button } from '../ui/Button.js';
import { IconLabel } from '../ui/IconLabel.js';

/** Takes any typed name, or a team member. `assignee` is the responsible member, or null. */
export function ResponsibleField({ form, assignee }) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const members = (useMembers().data ?? []).filter((member) => member.active);
  const autosave = form.textFields.responsible;
  const shownMember = autosave.isTyping ? null : assignee;

  function openPicker() {
    Keyboard.dismiss();
    // A later commit of the typed name would replace the chosen member.
    autosave.commitChanges();
    setIsPickerOpen(true);
  }

  return (
    <View>
      <BoundTextField
        autosave={autosave}
        schema={actionPlanFieldsSchema.shape.responsible}
        label={t('terms.responsible')}
        placeholder={t('plans.responsiblePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      {shownMember?.active === false && (
        <View style={styles.warning}>
          <IconLabel icon="alert-circle" tone="warning" label={t('plans.deactivatedMember')} />
        </View>
      )}
      <Button
        variant="text"
        icon={shownMember?.active ? 'checkmark-circle' : undefined}
        label={shownMember?.active ? t('plans.teamMember') : t('plans.chooseMember')}
        onPress={openPicker}
        style={styles.memberButton}
      />
      {isPickerOpen && (
        <PickerModal
          title={t('terms.responsible')}
          options={members.map(({ id, displayName, email }) => ({
            value: id,
            label: displayName,
            description: email,
          }))}
          value={assignee?.id}
          onSelect={(id) => form.assignMember(members.find((member) => member.id === id))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  warning: { marginTop: spacing.xs },
  memberButton: {
    justifyContent: 'flex-start',
    marginBottom: -spacing.xs,
    paddingHorizontal: 0,
    gap: spacing.xs,
  },
});
