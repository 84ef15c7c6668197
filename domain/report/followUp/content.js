import { isFindingOverdue } from '../../findings.js';
import { getReportNumber } from '../../inspections.js';
import { countDaysBetween, getLocalDate } from '../../time.js';

/** Returns '' if the finding's inspection is not completed or is not on the phone. */
function getFindingReportNumber({ inspectionId, inspectionStatus, inspectionStartedAt }) {
  return inspectionStatus === 'completed'
    ? getReportNumber({ id: inspectionId, startedAt: inspectionStartedAt })
    : '';
}

/**
 * Returns what a follow-up report shows at the local timestamp `createdAt`. `header` also has
 * `language`, `teamName`, `teamLogo`, `authorName`, `scope`, `timeZone` and `lastSyncAt` (null
 * before the first sync). Each of `findings` has its plan's fields, `beforePhotos` and `afterPhotos`.
 */
export function buildFollowUpContent(header, findings) {
  const today = getLocalDate(header.createdAt);
  return {
    ...header,
    findings: findings.map((finding, index) => ({
      ...finding,
      findingNumber: index + 1,
      reportNumber: getFindingReportNumber(finding),
      overdueDayCount: isFindingOverdue(finding, today)
        ? countDaysBetween(finding.dueDate, today)
        : 0,
    })),
  };
}

/** Returns every photo of the follow-up `content`, in print order. */
export function listFollowUpPhotos(content) {
  return content.findings.flatMap((finding) => [...finding.beforePhotos, ...finding.afterPhotos]);
}
