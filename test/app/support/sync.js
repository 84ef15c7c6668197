// Other phones of the team, which run the app's operations without screens, and the sync's screens.
import { fireEvent, screen, within } from '@testing-library/react-native';

import { runSync } from '../../../mobile/sync/runSync.js';
import { buildUser } from '../../builders.js';
import { pressButton } from './actions.js';
import { runUntilIdle } from './idle.js';
import { createPhoneServices, setAppState, startSession } from './phone.js';
import { getButton, getLabel } from './queries.js';
import { getList } from './scroll.js';

const CHIP_PREFIX = /^Sync status: /;

/** Returns another signed-in phone of the same user. */
export function addSecondPhone({ server, team, user }) {
  return startSession({ services: createPhoneServices(server), server, team, user });
}

/** Returns the signed-in phone of a new member of the same team. */
export function addColleaguePhone({ server, team }, userFields) {
  const user = buildUser({ teamId: team.id, displayName: 'Marta Gil', ...userFields });
  server.addTeam({ team, users: [user] });
  return addSecondPhone({ server, team, user });
}

export function updateUser({ server, team, user }, userFields) {
  server.addTeam({ team, users: [{ ...user, ...userFields }] });
}

/** Syncs each of `phones` in turn, outside the app. */
export async function syncPhones(...phones) {
  for (const { context } of phones) {
    await runSync(context);
  }
}

/** Sends the app to the background and back, which syncs on whichever screen is open. */
export async function resumeApp() {
  await setAppState('background');
  await setAppState('active');
}

export function pullToRefresh() {
  const list = getList();
  return runUntilIdle(() => {
    fireEvent(list, 'refresh');
  });
}

export function getSyncStatus() {
  return getLabel(getButton(CHIP_PREFIX)).replace(CHIP_PREFIX, '');
}

export function openSyncScreen() {
  return pressButton(CHIP_PREFIX);
}

/** Returns what a screen reader says after each thumbnail's label. */
export function listPhotoStates(container = screen) {
  return container
    .queryAllByLabelText(/^Photo \d+ of \d+$/)
    .map(({ props }) => props.accessibilityValue.text);
}

export function listProblemLabels() {
  return screen
    .queryAllByLabelText(/^(Not accepted|Upload failed|Changed elsewhere): /)
    .map(getLabel);
}

export function getProblemCard(label) {
  return within(screen.getByLabelText(label));
}

export function listComparedValues() {
  return screen.queryAllByLabelText(/^(Yours|Kept): /).map(getLabel);
}

/** Runs `editRecords(context)` on the user's other phone, and lets the running app pull the result. */
export async function pullEdit(phone, editRecords) {
  const secondPhone = await addSecondPhone(phone);
  await editRecords(secondPhone.context);
  await syncPhones(secondPhone);
  await resumeApp();
}
