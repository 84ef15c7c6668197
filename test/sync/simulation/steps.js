// Each step takes the `simulation` of runHistory and its own fields from history.js.
import { AppError } from '../../../mobile/errors.js';
import { advanceClockRandomly } from './clock.js';
import { EDITS } from './edits.js';
import { interleaveSyncs } from './interleaving.js';
import { recordEdits } from './ledger.js';

// Divisible by every row count up to 10, so the choice selects the same row with another value.
const SAME_ROW_CHOICE_OFFSET = 2520;

async function applyEdit({ ledger, random }, phone, { name, choice }) {
  advanceClockRandomly(random);
  try {
    await EDITS[name](phone.session, choice);
  } catch (error) {
    // An AppError is the app declining the edit with a message.
    if (!(error instanceof AppError)) {
      throw error;
    }
  }
  await recordEdits(ledger, phone);
}

function createInterceptor(simulation, phone, { name, edit }) {
  return async (deliverRequest) => {
    if (name === 'delay') {
      simulation.delayedRequests.push(deliverRequest);
    }
    if (name === 'dropRequest' || name === 'delay') {
      throw new Error('Network Error');
    }
    const responses = [await deliverRequest()];
    if (name === 'repeat') {
      responses.push(await deliverRequest());
    }
    if (name === 'dropReply') {
      throw new Error('Network Error');
    }
    if (name === 'edit') {
      await applyEdit(simulation, phone, edit);
    }
    return simulation.random.pickElement(responses);
  };
}

async function updateUser({ server, users }, userIndex, changes) {
  await server.saveUser(Object.assign(users[userIndex], changes));
}

export const STEPS = {
  async edit(simulation, { phone, edits }) {
    for (const edit of edits) {
      await applyEdit(simulation, phone, edit);
    }
  },

  async sync(simulation, { phone, faults }) {
    phone.interceptors = faults.map((fault) => createInterceptor(simulation, phone, fault));
    await phone.runSync();
    phone.interceptors = [];
  },

  async editAgainDuringPush(simulation, { phone, edit }) {
    await applyEdit(simulation, phone, edit);
    const secondEdit = { ...edit, choice: edit.choice + SAME_ROW_CHOICE_OFFSET };
    await STEPS.sync(simulation, { phone, faults: [{ name: 'edit', edit: secondEdit }] });
  },

  async syncConcurrently(simulation, { edits }) {
    for (const [index, phone] of simulation.phones.entries()) {
      await applyEdit(simulation, phone, edits[index]);
    }
    await interleaveSyncs(simulation);
  },

  async killDuringEdit(simulation, { phone, edit, callCount }) {
    await phone.killDuring(callCount, () => applyEdit(simulation, phone, edit));
    await recordEdits(simulation.ledger, phone);
  },

  killDuringSync: (simulation, { phone, callCount }) =>
    phone.killDuring(callCount, () => phone.runSync()),

  setConnected: (simulation, { phone, isConnected }) =>
    phone.services.networkStatus.setConnected(isConnected),

  async deliverDelayedRequests({ delayedRequests }) {
    for (const deliverRequest of delayedRequests.splice(0)) {
      await deliverRequest();
    }
  },

  skewClock(simulation, { phone, skewMs }) {
    phone.skewMs = skewMs;
  },

  toggleRole(simulation, { userIndex }) {
    const role = simulation.users[userIndex].role === 'inspector' ? 'supervisor' : 'inspector';
    return updateUser(simulation, userIndex, { role });
  },

  setActive: (simulation, { userIndex, active }) => updateUser(simulation, userIndex, { active }),

  async createBackup(simulation) {
    simulation.backup = await simulation.server.createBackup();
  },

  async restoreBackup({ server, backup, users, delayedRequests, ledger }) {
    ledger.firstContentHashes.clear();
    // No request stays in flight while the server is down.
    delayedRequests.splice(0);
    await server.restoreBackup(backup);
    // The operator repeats the user changes made since the backup.
    for (const user of users) {
      await server.saveUser(user);
    }
  },
};
