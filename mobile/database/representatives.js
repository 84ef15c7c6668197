// A draft's representative (see domain/representative.js) stays on this phone until completion.
import { NO_REPRESENTATIVE } from '@rondalog/domain/representative.js';

import { deleteSetting, getSetting, setSetting } from './settings.js';

const KEY_PREFIX = 'representative/';

function getSettingKey(inspectionId) {
  return KEY_PREFIX + inspectionId;
}

export async function listInspectionIdsWithRepresentative(database) {
  const rows = await database.queryAll('SELECT id FROM settings WHERE id GLOB ?', [
    `${KEY_PREFIX}*`,
  ]);
  return rows.map((row) => row.id.slice(KEY_PREFIX.length));
}

export async function getRepresentative(database, inspectionId) {
  return (await getSetting(database, getSettingKey(inspectionId))) ?? NO_REPRESENTATIVE;
}

export function setRepresentative(database, inspectionId, representative) {
  return setSetting(database, getSettingKey(inspectionId), representative);
}

export function deleteRepresentative(database, inspectionId) {
  return deleteSetting(database, getSettingKey(inspectionId));
}
