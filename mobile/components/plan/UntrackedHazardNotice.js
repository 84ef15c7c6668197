import { useTranslation } from 'react-i18next';

import { useSaveFindingAsNew } from '../../hooks/findings.js';
import { useOpenActionPlan } from '../../hooks/navigation.js';
import { Button } from '../ui/Button.js';
import { Notice } from '../ui/Notice.js';

/** Offers to copy the closed `finding` to a new one, whose plan then opens. */
export function UntrackedHazardNotice({ finding: { id, inspectionId, itemId } }) {
  const { t } = useTranslation();
  const openActionPlan = useOpenActionPlan();
  const saveAsNew = useSaveFindingAsNew();
  const target = { findingId: id, inspectionId, itemId };
  return (
    <Notice message={t('earlier.untrackedMessage')}>
      <Button
        variant="text"
        label={t('earlier.recordAgain')}
        onPress={() => saveAsNew.mutate({ target }, { onSuccess: openActionPlan })}
      />
    </Notice>
  );
}
