// Like a change to a member, a change to the team is decided by the server and never queued.
import { MAX_LOGO_EDGE_PIXELS } from '@rondalog/domain/limits.js';
import { isSameRecord } from '@rondalog/domain/sync/records.js';

import { patchTeam, postLogo } from '../api/team.js';
import { getTeam, upsertTeams } from '../database/teams.js';
import { AppError } from '../errors.js';
import { deleteTemporaryFile } from './mediaFiles.js';

/** `changes` has `name`, `logoSha256` (null removes the logo), or both. */
export async function updateTeam(context, changes) {
  const previousTeam = await getTeam(context.database);
  const team = await patchTeam(context, changes);
  await context.database.transact(async (transaction) => {
    // A row that was pulled meanwhile may be newer than this reply, and would not be pulled again.
    if (isSameRecord('teams', await getTeam(transaction), previousTeam)) {
      await upsertTeams(transaction, [team]);
    }
  });
}

/** Returns the URI of a temporary PNG, because a JPEG would turn transparent pixels black. */
async function convertToLogo(context, imageUri) {
  try {
    return await context.imageResizer.resizeToPngFile(imageUri, { maxEdge: MAX_LOGO_EDGE_PIXELS });
  } catch (error) {
    throw new AppError('invalid_file', `Failed to convert ${imageUri} to PNG`, { cause: error });
  } finally {
    await deleteTemporaryFile(context, imageUri);
  }
}

/** Opens the gallery, and makes the picked image the team's logo. Returns the picker's status. */
export async function pickTeamLogo(context) {
  const { status, images } = await context.photoPicker.pickPhotos(1);
  if (status === 'picked') {
    const logoUri = await convertToLogo(context, images[0].uri);
    const { sha256 } = await postLogo(context, logoUri).finally(() =>
      deleteTemporaryFile(context, logoUri),
    );
    await updateTeam(context, { logoSha256: sha256 });
  }
  return status;
}
