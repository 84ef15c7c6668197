import { MAX_FINDINGS_PER_INSPECTION, MAX_PHOTOS_PER_INSPECTION } from '../../limits.js';

// A follow-up has the same HTML byte limit as a signed report, so it holds as much.
export const MAX_FOLLOW_UP_FINDINGS = MAX_FINDINGS_PER_INSPECTION;
export const MAX_FOLLOW_UP_PHOTOS = MAX_PHOTOS_PER_INSPECTION;
