// The text files of an audit pack. See rows.js for `context`.
import { getVerificationUrl } from '../report/verificationLink.js';
import { formatTimestamp } from '../time.js';
import { getTimestampInZone } from '../timeZones.js';
import { buildAboutRow, getUserName } from './rows.js';

/** Older versions of Notepad need the byte order mark and CRLF. */
function toWindowsText(paragraphs) {
  return `\uFEFF${paragraphs.join('\n\n')}\n`.replaceAll('\n', '\r\n');
}

function formatTeamTime({ team }, timestamp) {
  return formatTimestamp(getTimestampInZone(timestamp, team.timeZone));
}

/** The keys of `fields` are those of exportFiles.column. */
function formatFields({ t }, fields) {
  return Object.entries(fields)
    .map(([key, value]) => `${t(`exportFiles.column.${key}`)}: ${value}`)
    .join('\n');
}

export function buildReadme(context, missingFileCount) {
  const { t } = context;
  const { contents, ...fields } = buildAboutRow(context);
  const exportedAt = formatTeamTime(context, fields.exportedAt);
  return toWindowsText([
    t('exportFiles.readme.title'),
    formatFields(context, { ...fields, exportedAt, missingFileCount }),
    contents,
    t('exportFiles.readme.guide'),
  ]);
}

/** The keys of `pathsByCause` are those of exportFiles.missingFiles. */
export function buildMissingFileList({ t }, pathsByCause) {
  return toWindowsText(
    Object.entries(pathsByCause)
      .filter(([, paths]) => paths.length > 0)
      .flatMap(([cause, paths]) => [t(`exportFiles.missingFiles.${cause}`), paths.join('\n')]),
  );
}

/** Returns the text that replaces the PDF of the voided `inspection`. */
export function buildVoidNotice(context, inspection) {
  const { t, publicUrl } = context;
  const { id: inspectionId, contentHash } = inspection;
  return toWindowsText([
    t('voids.reportExplanation'),
    formatFields(context, {
      reportNumber: inspection.content.reportNumber,
      voidedAt: formatTeamTime(context, inspection.voidedAt),
      voidedBy: getUserName(context, inspection.voidedBy),
      voidReason: inspection.voidReason,
    }),
    t('exportFiles.voidedReport'),
    getVerificationUrl(publicUrl, { inspectionId, contentHash }),
  ]);
}
