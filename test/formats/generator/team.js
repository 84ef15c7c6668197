import { patchPreferences } from '../../../mobile/api/preferences.js';
import { getTemplate } from '../../../mobile/database/templates.js';
import { deleteLocation, setLocationArchived } from '../../../mobile/operations/locations.js';
import { addMember, updateMember } from '../../../mobile/operations/members.js';
import { addPasskey } from '../../../mobile/operations/passkeys.js';
import { deleteSchedule } from '../../../mobile/operations/schedules.js';
import { createSessionManager } from '../../../mobile/operations/sessions.js';
import { pickTeamLogo } from '../../../mobile/operations/team.js';
import {
  createTemplateDraft,
  saveTemplateDraft,
} from '../../../mobile/operations/templateDrafts.js';
import { runSync } from '../../../mobile/sync/runSync.js';
import { createPng } from '../../images.js';
import { addSiteWithZone } from '../../scenarios.js';
import { addSchedule } from '../../schedules.js';
import { advanceClock } from '../../server/clock.js';
import { sendRequestOverHttp } from '../../sync/support/realServer.js';
import { createPersistentServices } from '../support/phone.js';

const ITEM_DEFAULTS = { guidance: '', required: true, photoRequired: false };
const ITEMS = [
  { section: 'Evacuación', text: '¿Está despejada la salida?', guidance: 'Anchura ≥ 1,2 m' },
  { section: 'Evacuación', text: '¿Se ve la señalización?' },
  { section: 'Máquinas', text: 'Presión ≤ 8 bar a 20 °C' },
  { section: 'Máquinas', text: 'Etiqueta «安全第一» legible', required: false },
  { section: 'Máquinas', text: 'Manómetro calibrado', required: false, photoRequired: true },
];

async function signInOnNewPhone(server, { email }) {
  const services = createPersistentServices({
    apiUrl: server.url,
    httpAdapter: sendRequestOverHttp,
  });
  const code = await server.fetchCode(email);
  const phone = await createSessionManager(services).startSession({ email, code });
  await runSync(phone);
  return phone;
}

async function configureAccount(phone) {
  await phone.photoPicker.queueImage({ content: await createPng({ width: 24, height: 12 }) });
  await pickTeamLogo(phone);
  await addPasskey(phone, 'Teléfono de Begoña');
  await patchPreferences(phone, { language: 'es', assignmentEmail: false });
}

async function createTemplate(phone) {
  const templateId = await createTemplateDraft(phone, {
    name: 'Revisión de calderas',
    type: 'physical',
    items: ITEMS.map((item) => ({ ...ITEM_DEFAULTS, ...item })),
  });
  await saveTemplateDraft(phone, { templateId });
  return getTemplate(phone.database, templateId);
}

async function addRetiredLocations(phone) {
  const archived = await addSiteWithZone(phone, { siteName: 'Depósito', zoneName: 'Andén' });
  const deleted = await addSiteWithZone(phone, { siteName: 'Almacén', zoneName: 'Sótano' });
  await runSync(phone);
  advanceClock({ minutes: 1 });
  await setLocationArchived(phone, { entityType: 'sites', id: archived.siteId, archived: true });
  await deleteLocation(phone, { entityType: 'sites', id: deleted.siteId });
}

/** Adds a deleted schedule, and one that is paused because its inspector is deactivated. */
async function addRetiredSchedules(phone, scheduleFields) {
  const member = await addMember(phone, {
    email: 'zoe@rondalog.invalid',
    displayName: 'Zoë 王',
    role: 'inspector',
  });
  const deletedSchedule = await addSchedule(phone, { ...scheduleFields, interval: 'daily' });
  await addSchedule(phone, { ...scheduleFields, interval: 'monthly', inspectorId: member.id });
  await runSync(phone);
  advanceClock({ minutes: 1 });
  await deleteSchedule(phone, deletedSchedule);
  await updateMember(phone, { userId: member.id, changes: { active: false } });
}

/**
 * Creates a team on `server`. Returns the phones `supervisor` and `inspector`, a `template` and a
 * `location`. The inspector starts as a second supervisor.
 * No mail can reach an address in the domain .invalid, so nobody can sign in as these users.
 */
export async function createFixtureTeam(server) {
  const firstUser = await server.createSupervisor({
    name: 'Fundición Ibérica',
    language: 'es',
    email: 'begona@rondalog.invalid',
    displayName: 'Begoña Muñoz',
  });
  const supervisor = await signInOnNewPhone(server, firstUser);
  const secondUser = await addMember(supervisor, {
    email: 'inigo@rondalog.invalid',
    displayName: 'Íñigo Çelik',
    role: 'supervisor',
  });
  await configureAccount(supervisor);
  const template = await createTemplate(supervisor);
  const location = await addSiteWithZone(supervisor, {
    siteName: 'Planta Logroño',
    zoneName: 'Sala de máquinas',
  });
  const scheduleFields = { ...location, templateId: template.id, firstDueDate: '2026-02-02' };
  await addSchedule(supervisor, { ...scheduleFields, inspectorId: secondUser.id });
  await addRetiredLocations(supervisor);
  await addRetiredSchedules(supervisor, scheduleFields);
  await runSync(supervisor);

  const inspector = await signInOnNewPhone(server, secondUser);
  return { supervisor, inspector, template, location };
}
