// A location is a site or a zone; `entityType` is 'sites' or 'zones'.
import { isSameName, nameSchema } from '@rondalog/domain/text.js';

import {
  getLocation,
  isLocationReferenced,
  listLocations,
  listSiteZones,
} from '../database/locations.js';
import { AppError } from '../errors.js';
import { createRecord, deleteRecords, runEdit, updateRecords } from './edits.js';
import { recordSchedulePauses } from './schedulePauses.js';

/** Throws if the location is deleted, which a pull can do while its dialog is open. */
async function getEditableLocation(edit, entityType, id) {
  const location = await getLocation(edit, entityType, id);
  if (location?.deletedAt !== null) {
    throw new AppError('location_deleted', `${entityType} record ${id} is deleted`);
  }
  return location;
}

async function assertUniqueName(edit, entityType, { id, siteId, name }) {
  const siblings =
    entityType === 'sites' ? await listLocations(edit, 'sites') : await listSiteZones(edit, siteId);
  const duplicate = siblings.find((sibling) => sibling.id !== id && isSameName(sibling.name, name));
  if (duplicate) {
    throw new AppError(
      duplicate.archived ? 'duplicate_archived_name' : 'duplicate_name',
      `${entityType} record ${duplicate.id} has the same name`,
      { details: { name: duplicate.name } },
    );
  }
}

/** Creates a site, or a zone of `siteId`, and returns its id. */
export function createLocation(context, { entityType, siteId, name }) {
  return runEdit(context, async (edit) => {
    const location = { id: edit.createId(), name: nameSchema.parse(name), archived: false };
    if (entityType === 'zones') {
      location.siteId = siteId;
    }
    await assertUniqueName(edit, entityType, location);
    await createRecord(edit, entityType, location);
    return location.id;
  });
}

export function renameLocation(context, { entityType, id, name }) {
  return runEdit(context, async (edit) => {
    const location = await getEditableLocation(edit, entityType, id);
    await assertUniqueName(edit, entityType, { ...location, name });
    await updateRecords(edit, entityType, [location], { name: nameSchema.parse(name) });
  });
}

export function setLocationArchived(context, { entityType, id, archived }) {
  return runEdit(context, async (edit) => {
    const location = await getEditableLocation(edit, entityType, id);
    await updateRecords(edit, entityType, [location], { archived });
    await recordSchedulePauses(edit, id);
  });
}

/** Deletes an unreferenced location; a site's zones are deleted with it. */
export function deleteLocation(context, { entityType, id }) {
  return runEdit(context, async (edit) => {
    if (await isLocationReferenced(edit, entityType, id)) {
      throw new AppError('location_referenced', `${entityType} record ${id} is referenced`);
    }
    if (entityType === 'sites') {
      await deleteRecords(edit, 'zones', await listSiteZones(edit, id));
    }
    await deleteRecords(edit, entityType, [await getLocation(edit, entityType, id)]);
    await recordSchedulePauses(edit, id);
  });
}
