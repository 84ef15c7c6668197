// A draft's representative (see domain/representative.js) stays on this phone until completion.
import { NO_REPRESENTATIVE } from '@rondalog/domain/representative.js';

import { deleteSetting, getSetting, setSetting } from './settings.js';

function getSettingKey(inspectionId) {
  return `representative/${inspectionId}`;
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
