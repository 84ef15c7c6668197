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

/** Takes any typed name, or a team member. `memberId` is the plan's `responsibleUserId`. */
export function ResponsibleField({ form, memberId }) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const members = (useMembers().data ?? []).filter((member) => member.active);
  const autosave = form.textFields.responsible;
  const isMember = memberId !== null && !autosave.isTyping;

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
      <Button
        variant="text"
        icon={isMember ? 'checkmark-circle' : undefined}
        label={isMember ? t('plans.teamMember') : t('plans.chooseMember')}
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
          value={memberId}
          onSelect={(id) => form.assignMember(members.find((member) => member.id === id))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  memberButton: {
    justifyContent: 'flex-start',
    marginBottom: -spacing.xs,
    paddingHorizontal: 0,
    gap: spacing.xs,
  },
});
