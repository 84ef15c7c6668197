// A follow-up report can be rebuilt at any time, so the phone keeps only the latest one.
import { getFollowUpFileName } from '@rondalog/domain/fileNames.js';
import { getTeamLogo } from '@rondalog/domain/logos.js';
import {
  buildFollowUpContent,
  listFollowUpPhotos,
} from '@rondalog/domain/report/followUp/content.js';
import { renderFollowUpLayout } from '@rondalog/domain/report/followUp/layout.js';
import {
  MAX_FOLLOW_UP_FINDINGS,
  MAX_FOLLOW_UP_PHOTOS,
} from '@rondalog/domain/report/followUp/limits.js';

import { listFollowUpFindings } from '../database/followUps.js';
import { getSyncPosition } from '../database/syncPosition.js';
import { getTeam } from '../database/teams.js';
import { getUser } from '../database/users.js';
import { AppError } from '../errors.js';
import { tryDownloadLogo } from '../sync/downloads.js';
import { buildMutex, getPageSetup, writeBuild } from './printReport.js';
import { buildReportHtml } from './reportHtml.js';
import { readReportLogo } from './reportLogo.js';
import { downloadReportPhotos } from './reportPhotos.js';

function assertFindingLimit(findingCount) {
  if (findingCount > MAX_FOLLOW_UP_FINDINGS) {
    throw new AppError(
      'follow_up_finding_limit',
      `findingIds has ${findingCount} ids; the limit is ${MAX_FOLLOW_UP_FINDINGS}`,
      { details: { limit: MAX_FOLLOW_UP_FINDINGS } },
    );
  }
}

function assertPhotoLimit(photoCount) {
  if (photoCount > MAX_FOLLOW_UP_PHOTOS) {
    throw new AppError(
      'follow_up_photo_limit',
      `The findings have ${photoCount} photos; the limit is ${MAX_FOLLOW_UP_PHOTOS}`,
      { details: { limit: MAX_FOLLOW_UP_PHOTOS, photoCount } },
    );
  }
}

/** One transaction reads it all, so that a sync cannot change it half-way. */
function loadContent({ database, clock, userId }, { findingIds, scope, language }) {
  return database.transact(async (transaction) => {
    const findings = await listFollowUpFindings(transaction, findingIds);
    if (findings.length === 0) {
      throw new AppError('follow_up_empty', 'findingIds names no stored finding');
    }
    const team = await getTeam(transaction);
    const header = {
      language,
      scope,
      teamName: team?.name ?? '',
      teamLogo: team && getTeamLogo(team),
      authorName: (await getUser(transaction, userId)).displayName,
      lastSyncAt: (await getSyncPosition(transaction)).lastSyncAt,
      createdAt: clock.getTimestamp(),
      timeZone: clock.getTimeZone(),
    };
    return buildFollowUpContent(header, findings);
  });
}

function listPhotoReferences(content) {
  const findingsById = new Map(content.findings.map((finding) => [finding.id, finding]));
  return listFollowUpPhotos(content).map(({ id, ownerType, ownerId }) => {
    const { description, siteName, zoneName } = findingsById.get(ownerId);
    return { photoId: id, ownerType, findingId: ownerId, description, siteName, zoneName };
  });
}

async function replaceFollowUp(context, content, onProgress) {
  const { fileStorage, userId, createId } = context;
  const { paper, cssMargin } = getPageSetup(context);
  const { logoBase64, isLogoMissing } = await readReportLogo(context, content.teamLogo);
  const html = await buildReportHtml(context, {
    layoutHtml: renderFollowUpLayout(content, { cssMargin, logoBase64 }),
    photos: listFollowUpPhotos(content),
    onProgress,
  });
  const directory = `users/${userId}/follow-ups`;
  await fileStorage.deleteDirectory(directory);
  const reportPath = `${directory}/${createId()}/${getFollowUpFileName(content)}`;
  return { ...(await writeBuild(context, reportPath, { html, paper })), isLogoMissing };
}

/**
 * Builds the follow-up PDF of `findingIds`, in that order, and returns what generateReport does.
 * `scope` is the user's description of the selection. The optional `onProgress` is that of
 * downloadAndGenerateReport. The optional AbortSignal `signal` stops the work at the next photo,
 * so that an abandoned build never replaces a later one.
 */
export async function generateFollowUp(context, { onProgress, signal, ...selection }) {
  function handleProgress(progress) {
    if (signal?.aborted) {
      throw new AppError('follow_up_aborted', 'signal aborted the follow-up build');
    }
    onProgress?.(progress);
  }

  assertFindingLimit(selection.findingIds.length);
  const content = await loadContent(context, selection);
  const photoReferences = listPhotoReferences(content);
  assertPhotoLimit(photoReferences.length);
  await downloadReportPhotos(context, photoReferences, handleProgress);
  await tryDownloadLogo(context, content.teamLogo);
  return buildMutex.runExclusive(() => replaceFollowUp(context, content, handleProgress));
}
