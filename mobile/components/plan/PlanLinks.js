import { HistoryButton } from '../history/HistoryButton.js';
import { InspectionButton } from '../inspection/InspectionButton.js';
import { ButtonRow } from '../ui/ButtonRow.js';

export function PlanLinks({ findingWithPlan: { finding, inspection } }) {
  return (
    <ButtonRow>
      <HistoryButton entityType="findings" entityId={finding.id} />
      {inspection && <InspectionButton inspection={inspection} />}
    </ButtonRow>
  );
}
