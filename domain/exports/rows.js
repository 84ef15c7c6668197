// Builds the rows of the sheets in sheets.js. A `context` has the export's query, and:
// - `t`, and `getTerm(key)`, which caches it;
// - `user`, `team`, `exportedAt`, the team's `today` and the server's `publicUrl`;
// - `sites`, `zones`, `templates` and `users`: Maps by id of the current records.
import { computeScore } from '../answers.js';
import { groupRecordsBy } from '../collections.js';
import { isFindingOverdue } from '../findings.js';
import { getReportNumber } from '../inspections.js';
import { getItemNumber } from '../templates.js';
import { countDaysBetween } from '../time.js';
import { getDateInZone } from '../timeZones.js';

function formatFlag({ getTerm }, value) {
  return getTerm(value ? 'common.yes' : 'common.no');
}

function getLocationNames({ sites, zones }, { siteId, zoneId }) {
  return { site: sites.get(siteId)?.name, zone: zones.get(zoneId)?.name };
}

export function getUserName({ users }, userId) {
  return users.get(userId)?.displayName;
}

function getInspectionCells(context, inspection) {
  return {
    completedAt: inspection.completedAt,
    reportNumber: getReportNumber(inspection),
    isVoided: formatFlag(context, inspection.voidedAt),
    ...getLocationNames(context, inspection),
    template: inspection.templateName,
    inspectionId: inspection.id,
  };
}

/** `inspection` also has `voidedAt`, `voidedBy` and `voidReason`, which are null without a void. */
export function buildInspectionRow(context, inspection) {
  return {
    ...inspection,
    ...getInspectionCells(context, inspection),
    inspector: getUserName(context, inspection.inspectorId),
    score: inspection.voidedAt ? null : computeScore(inspection),
    type: context.getTerm(`terms.inspectionType.${inspection.type}`),
    voidedBy: getUserName(context, inspection.voidedBy),
  };
}

/** Returns a row for each item of the signed `inspection.content`. */
export function buildAnswerRows(context, inspection) {
  const { items, findings, stillOpenFindings } = inspection.content;
  const inspectionCells = getInspectionCells(context, inspection);
  const findingsByItemId = groupRecordsBy([...stillOpenFindings, ...findings], 'itemId');
  const stillOpenByItemId = groupRecordsBy(stillOpenFindings, 'itemId');
  return items.map((item) => ({
    section: item.section,
    itemNumber: getItemNumber(item),
    item: item.text,
    answer: context.getTerm(`terms.answer.${item.answer.value ?? 'unanswered'}`),
    comment: item.answer.comment,
    answeredAt: item.answer.answeredAt,
    photoCount: item.photos.length,
    stillOpenSince: stillOpenByItemId.get(item.id)?.[0].createdAt,
    findingId: (findingsByItemId.get(item.id) ?? []).map(({ id }) => id).join('\n'),
    itemId: item.id,
    ...inspectionCells,
  }));
}

/**
 * `finding` also has its plan's fields, `repeatOf`, and, if the user may see them, its `inspection`
 * and the text of its `item`.
 */
export function buildFindingRow(context, finding) {
  const { getTerm, team, today, fromDate, toDate } = context;
  const { inspection } = finding;
  const isClosed = finding.status === 'closed';
  const closedAt = isClosed ? finding.closedAt : null;
  const reportedDate = getDateInZone(finding.createdAt, team.timeZone);
  const closedDate = closedAt && getDateInZone(closedAt, team.timeZone);
  const isInPeriod = (date) => date !== null && date >= fromDate && date <= toDate;
  return {
    ...finding,
    ...getLocationNames(context, finding),
    reportedAt: finding.createdAt,
    severity: getTerm(`terms.severity.${finding.severity}`),
    status: getTerm(`terms.findingStatus.${finding.status}`),
    reporter: getUserName(context, finding.reporterId),
    responsible: getUserName(context, finding.responsibleUserId) ?? finding.responsible,
    committedDate: finding.dueDate,
    isOverdue: formatFlag(context, isFindingOverdue(finding, today)),
    ageInDays: isClosed ? null : Math.max(0, countDaysBetween(reportedDate, today)),
    closedAt,
    daysToClose: closedDate && Math.max(0, countDaysBetween(reportedDate, closedDate)),
    closedBy: closedAt && getUserName(context, finding.closedBy),
    isReportedInPeriod: formatFlag(context, isInPeriod(reportedDate)),
    isClosedInPeriod: formatFlag(context, isInPeriod(closedDate)),
    reportNumber: inspection && getReportNumber(inspection),
    isInspectionVoided: inspection && formatFlag(context, inspection.voidedAt),
    findingId: finding.id,
  };
}

/** `round` is a result of listRounds. */
export function buildRoundRow(context, schedule, round) {
  return {
    dueDate: round.dueDate,
    ...getLocationNames(context, schedule),
    template: context.templates.get(schedule.templateId)?.name,
    inspector: getUserName(context, schedule.inspectorId),
    interval: context.getTerm(`schedules.intervals.${schedule.interval}`),
    roundState: context.getTerm(`exportFiles.roundState.${round.state}`),
    completionDate: round.completionDate,
    scheduleId: schedule.id,
  };
}

export function buildAboutRow(context) {
  const { t, exportType, team, sites, siteId, fromDate, toDate, exportedAt, user } = context;
  return {
    team: team.name,
    site: siteId ? sites.get(siteId).name : t('inspections.allSites'),
    fromDate,
    toDate,
    timeZone: team.timeZone,
    exportedAt,
    exportedBy: getUserName(context, user.id),
    contents: [t(`exportFiles.contents.${exportType}`), t(`exportFiles.access.${user.role}`)].join(
      '\n',
    ),
  };
}
