import { INITIAL_SCHEMA } from './001-initialSchema.js';
import { DOWNLOADED_HISTORIES } from './002-downloadedHistories.js';
import { TEMPLATE_DRAFTS } from './003-templateDrafts.js';
import { FINDINGS_TRACKER } from './004-findingsTracker.js';
import { SCHEDULES } from './005-schedules.js';
import { TEAM_LOGO } from './006-teamLogo.js';
import { MARKED_COPIES } from './007-markedCopies.js';
import { EARLIER_FINDINGS } from './008-earlierFindings.js';
import { VOIDS } from './009-voids.js';
import { DASHBOARD } from './010-dashboard.js';
import { SIGNED_PHOTOS } from './011-signedPhotos.js';
import { UNTRACKED_HAZARDS } from './012-untrackedHazards.js';
import { UNSENT_ANSWERS } from './013-unsentAnswers.js';

/** Append only: a released script never changes, because phones have already applied it. */
export const MIGRATIONS = [
  INITIAL_SCHEMA,
  DOWNLOADED_HISTORIES,
  TEMPLATE_DRAFTS,
  FINDINGS_TRACKER,
  SCHEDULES,
  TEAM_LOGO,
  MARKED_COPIES,
  EARLIER_FINDINGS,
  VOIDS,
  DASHBOARD,
  SIGNED_PHOTOS,
  UNTRACKED_HAZARDS,
  UNSENT_ANSWERS,
];
