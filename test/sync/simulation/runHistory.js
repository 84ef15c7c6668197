import { createRandom } from '../../../dev/seed/random.js';
import { discardRefusedRecord } from '../../../mobile/sync/refusals.js';
import { retryUploads } from '../../../mobile/sync/uploads.js';
import { buildItems, buildTeam, buildTemplate, buildUser } from '../../builders.js';
import { resetClock } from './clock.js';
import { INITIAL_ROLES, PHONE_USER_INDEXES } from './history.js';
import { createLedger, recordCompletions } from './ledger.js';
import { SimulatedPhone } from './phone.js';
import { STEPS } from './steps.js';

const MAX_ROUND_COUNT = 6;

// Every phone starts with the same draft, photo and finding, so that they contend from the start.
const INITIAL_EDITS = ['addSite', 'startInspection', 'addAnswerPhoto', 'addFinding'].map(
  (name) => ({ name, choice: 100 }),
);

async function createSimulation(server, random) {
  const { createId } = random;
  const team = buildTeam({ id: createId() });
  const users = INITIAL_ROLES.map((role, index) =>
    buildUser({ id: createId(), teamId: team.id, email: `user-${index}@example.com`, role }),
  );
  const items = buildItems([2], { required: false }).map((item) => ({ ...item, id: createId() }));
  await server.addTeam(team, { users, templates: [buildTemplate({ id: createId(), items })] });
  const phones = PHONE_USER_INDEXES.map(
    (index) => new SimulatedPhone({ server, random }, users[index]),
  );
  const ledger = createLedger();
  const simulation = { server, random, team, users, phones, ledger, delayedRequests: [] };
  for (const phone of phones) {
    await phone.signIn();
    await phone.runSync();
    if (phone === phones[0]) {
      await STEPS.createBackup(simulation);
      await STEPS.edit(simulation, { phone, edits: INITIAL_EDITS });
      await phone.runSync();
    }
  }
  const supervisorPhone = phones.at(-1);
  await STEPS.edit(simulation, {
    phone: supervisorPhone,
    edits: [{ name: 'addSchedule', choice: 0 }],
  });
  await supervisorPhone.runSync();
  return simulation;
}

/** Syncs every phone, as after a reconnection, until a whole round writes nothing. */
async function syncUntilConverged({ server, team, phones }) {
  const countWrites = async () => (await server.listRows(team, 'checkpoints')).length;
  for (let roundIndex = 0; roundIndex < MAX_ROUND_COUNT; roundIndex += 1) {
    const writeCount = await countWrites();
    for (const phone of phones) {
      await retryUploads(phone.session);
      await phone.runSync();
    }
    if ((await countWrites()) === writeCount) {
      return;
    }
  }
}

/** Discards each refused record, as its user would, and returns the refusals. */
async function discardRefusals({ phones }) {
  const refusals = [];
  for (const phone of phones) {
    for (const refusal of await phone.listRows("syncProblems WHERE problemType = 'refusal'")) {
      await discardRefusedRecord(phone.session, refusal);
      refusals.push({ ...refusal, userId: phone.user.id });
    }
  }
  return refusals;
}

/**
 * Runs `history` with a new team, then a quiet period. `seed` fixes the ids, the clock and the order
 * of requests. Returns the simulation with its `refusals`.
 */
export async function runHistory(server, history, seed) {
  resetClock();
  const simulation = await createSimulation(server, createRandom(seed));
  for (const step of history) {
    await STEPS[step.type](simulation, { ...step, phone: simulation.phones[step.phoneIndex] });
    await recordCompletions(simulation);
  }

  simulation.phones.forEach((phone) =>
    STEPS.setConnected(simulation, { phone, isConnected: true }),
  );
  for (const [userIndex, user] of simulation.users.entries()) {
    if (!user.active) {
      await STEPS.setActive(simulation, { userIndex, active: true });
    }
  }
  await syncUntilConverged(simulation);
  const refusals = await discardRefusals(simulation);
  if (refusals.length > 0) {
    await syncUntilConverged(simulation);
  }
  return { ...simulation, refusals };
}
