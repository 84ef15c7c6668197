import { NEXT_TRANSITIONS } from '@rondalog/domain/actionPlans.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { formatBlockers } from '../../format/findings.js';
import { useChangeFindingStatus } from '../../hooks/actionPlans.js';
import { MAX_BAR_FONT_SCALE } from '../../styles/theme.js';
import { Button } from '../ui/Button.js';
import { ButtonRow } from '../ui/ButtonRow.js';
import { DisabledReason } from '../ui/DisabledReason.js';
import { ReopenModal } from './ReopenModal.js';

/** Returns why any of `transitions` is unavailable, with each reason once, or null. */
function formatReasons(t, form, transitions) {
  const reasons = transitions.map((transition) =>
    formatBlockers(t, transition, form.listBlockers(transition)),
  );
  return [...new Set(reasons.filter(Boolean))].join(' ') || null;
}

function ReopenButton({ form }) {
  const { t } = useTranslation();
  const [isModalOpen, setIsModalOpen] = useState(false);
  return (
    <>
      <Button
        variant="outline"
        label={t('plans.transition.reopen')}
        disabled={form.listBlockers('reopen').length > 0}
        onPress={() => setIsModalOpen(true)}
      />
      {isModalOpen && <ReopenModal form={form} onClose={() => setIsModalOpen(false)} />}
    </>
  );
}

/** The steps that follow `status`, and why they are unavailable. `form` comes from usePlanForm. */
export function PlanFooter({ form, status }) {
  const { t } = useTranslation();
  const changeStatus = useChangeFindingStatus(form);
  const transition = NEXT_TRANSITIONS[status];
  const blockers = form.listBlockers(transition);

  function applyTransition() {
    Keyboard.dismiss();
    changeStatus.mutate({ transition });
  }

  return (
    <>
      <DisabledReason
        reason={formatReasons(t, form, status === 'done' ? [transition, 'reopen'] : [transition])}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      />
      <ButtonRow>
        {status === 'done' && <ReopenButton form={form} />}
        <Button
          tone={transition === 'close' ? 'success' : 'primary'}
          label={t(`plans.transition.${transition}`)}
          disabled={blockers.length > 0}
          isBusy={changeStatus.isPending}
          onPress={applyTransition}
        />
      </ButtonRow>
    </>
  );
}
