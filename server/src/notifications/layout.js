// An entry is one finding or round: `{ title, details }`, with an optional `severity` and `warning`.
// `details` is a list of `[label, value]`.
import { buildTextMessage } from '../mail/textMessage.js';
import { renderHtml } from './renderHtml.js';

export const MAX_ENTRIES_PER_SECTION = 10;

/**
 * Returns `{ heading, entries, remainder }` for a list of `totalCount` that starts with `records`.
 * `formatRecord(record)` returns an entry.
 */
export function buildSection(t, { heading = null, records, totalCount, formatRecord }) {
  const entries = records
    .slice(0, MAX_ENTRIES_PER_SECTION)
    .map(formatRecord)
    .map((entry) => ({ ...entry, details: entry.details.filter(([, value]) => value) }));
  const count = totalCount - entries.length;
  return { heading, entries, remainder: count > 0 ? t('notifications.more', { count }) : null };
}

function formatEntry({ title, warning, details }) {
  const detailLines = details.map(([label, value]) => `${label}: ${value}`);
  return [`* ${title}`, warning, ...detailLines].filter(Boolean).join('\n  ');
}

function listParagraphs({ heading, entries, remainder }) {
  return [heading?.toUpperCase(), ...entries.map(formatEntry), remainder].filter(Boolean);
}

/** Returns a mail with a text and an HTML part. `settingName` is the label of its switch on Account. */
export function buildNotification(t, { user, team, language }, { settingName, ...content }) {
  const { subject, introduction, sections, instruction } = content;
  const greeting = t('mail.greeting', { displayName: user.displayName });
  const footer = t('notifications.footer', { settingName, teamName: team.name });
  const paragraphs = [introduction, ...sections.flatMap(listParagraphs), instruction, footer];
  return {
    ...buildTextMessage(t, user, { subject, paragraphs }),
    html: renderHtml({ ...content, language, greeting, footer }),
  };
}
