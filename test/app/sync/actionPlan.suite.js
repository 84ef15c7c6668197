import { screen } from '@testing-library/react-native';

import { saveActionPlanFields } from '../../../mobile/operations/actionPlans.js';
import { deleteFindings } from '../../../mobile/operations/findings.js';
import { advanceFinding } from '../../scenarios.js';
import { launchActionPlan, launchNewActionPlan, readPlan } from '../support/actionPlans.js';
import { enterText, leaveField, pressButton, takePhoto } from '../support/actions.js';
import { killApp, setConnected } from '../support/phone.js';
import { getAlert, getTextInput, queryButton } from '../support/queries.js';
import {
  addColleaguePhone,
  listComparedValues,
  listPhotoStates,
  resumeApp,
  syncPhones,
} from '../support/sync.js';

let phone;
let supervisorPhone;

beforeEach(async () => {
  phone = await launchNewActionPlan();
  supervisorPhone = await addColleaguePhone(phone, { role: 'supervisor' });
});

async function pullSupervisorEdit(applyEdit) {
  await applyEdit(supervisorPhone.context, phone.target);
  await syncPhones(supervisorPhone);
  await resumeApp();
}

test('a pull fills the untouched fields, and keeps the one being typed', async () => {
  await enterText('Root cause', 'No bay');
  const fields = { rootCause: 'Night deliveries', correctiveAction: 'Paint a bay' };

  await pullSupervisorEdit((context, target) =>
    saveActionPlanFields(context, { ...target, fields }),
  );

  expect(getTextInput('Root cause')).toHaveDisplayValue('No bay');
  expect(getTextInput('Corrective action')).toHaveDisplayValue('Paint a bay');
  await leaveField('Root cause');
  expect(await readPlan(phone)).toMatchObject({ ...fields, rootCause: 'No bay' });
});

test.each([
  [
    'closed',
    (context, target) => advanceFinding(context, target, ['start', 'markDone', 'close']),
    /^Closed today 09:00 by Marta Gil/,
  ],
  [
    'deleted',
    (context, { findingId }) => deleteFindings(context, { findingIds: [findingId] }),
    'This finding was deleted.',
  ],
])('text typed into a finding that is %s elsewhere is kept', async (_name, applyEdit, notice) => {
  await enterText('Root cause', 'No bay');

  await pullSupervisorEdit(applyEdit);

  expect(getAlert(notice)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Root cause')).not.toBeOnTheScreen();
  await pressButton('Show what I entered');
  expect(listComparedValues()).toContain('Yours: No bay');
});

describe('after a refused edit', () => {
  beforeEach(async () => {
    phone.server.switches.refusing = true;
    await enterText('Root cause', 'No bay');
    await leaveField('Root cause');
    await resumeApp();
  });

  test('the banner does not follow the notice to the Sync screen', async () => {
    expect(queryButton('Review')).toBeOnTheScreen();

    await pressButton('Show what I entered');

    expect(queryButton('Review')).not.toBeOnTheScreen();
  });

  test('Open on the Sync screen leads to the plan', async () => {
    await pressButton('Review');

    await pressButton('Open');

    expect(getTextInput('Root cause')).toHaveDisplayValue('No bay');
  });
});

test('a refused close is not announced as final', async () => {
  await pullSupervisorEdit((context, target) =>
    advanceFinding(context, target, ['start', 'markDone']),
  );
  await killApp();
  await launchActionPlan(supervisorPhone);
  phone.server.switches.refusing = true;
  await pressButton('Close');
  await pressButton('Close finding');

  await resumeApp();

  expect(getAlert(/^The server did not accept your changes/)).toBeOnTheScreen();
  expect(screen.queryByText(/It can no longer be changed/)).not.toBeOnTheScreen();
});

test('a closure photo taken offline is uploaded after reconnecting', async () => {
  await setConnected(phone, false);
  await takePhoto(phone);
  expect(listPhotoStates()).toEqual(['Waiting to upload']);

  await setConnected(phone, true);

  expect(listPhotoStates()).toEqual(['Uploaded']);
});

test('the responsible inspector gets the plan, but no link to a colleague’s inspection', async () => {
  await killApp();
  const colleaguePhone = await addColleaguePhone(phone, { displayName: 'Luis Paz' });
  const fields = { responsible: 'Luis Paz', responsibleUserId: colleaguePhone.user.id };
  await saveActionPlanFields(supervisorPhone.context, { ...phone.target, fields });
  await syncPhones(supervisorPhone);

  await launchActionPlan(colleaguePhone);

  expect(getTextInput('Responsible')).toHaveDisplayValue('Luis Paz');
  expect(queryButton('Inspection')).not.toBeOnTheScreen();
});
