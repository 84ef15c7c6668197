import { upsertRows } from '../../../mobile/database/rows.js';
import { setFindingStatus } from '../../storedState.js';

/** Gives the finding of `target` a `status` and a plan that is due on `dueDate` (YYYY-MM-DD). */
export async function addActionPlan(context, target, { dueDate, status = 'in_progress' }) {
  const { findingId } = target;
  const updatedAt = new Date(context.clock.getTimestamp()).toISOString();
  await upsertRows(context.database, 'actionPlans', [
    { id: findingId, findingId, dueDate, updatedAt, syncState: 'local' },
  ]);
  await setFindingStatus(context, target, status);
}
