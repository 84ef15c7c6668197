// Styles are inline and the layout uses tables, because many mail clients ignore anything else.
import { html } from '@rondalog/domain/report/html.js';

const SEVERITY_COLORS = { low: '#1565c0', medium: '#92400e', high: '#c2410c', critical: '#c62828' };
const NEUTRAL_COLOR = '#555555';

const STYLES = {
  body: 'margin:0;background:#f4f6f9',
  page: 'max-width:560px;margin:0 auto;padding:16px;color:#2c3e50;font:16px/1.4 -apple-system,Roboto,Arial,sans-serif;word-break:break-word',
  brand:
    'padding-bottom:8px;border-bottom:3px solid #1976d2;color:#1565c0;font-size:20px;font-weight:bold',
  heading: 'margin:24px 0 8px;font-size:18px',
  entry: 'margin:0 0 12px;padding:12px;background:#ffffff;border-radius:6px;border-left:4px solid',
  warning: 'color:#c62828;font-size:14px;font-weight:bold',
  table: 'width:100%;margin-top:6px;border-collapse:collapse;table-layout:fixed;font-size:14px',
  label: 'width:40%;padding:2px 8px 2px 0;color:#555555;font-weight:normal;text-align:left',
  footer:
    'margin-top:24px;padding-top:12px;border-top:1px solid #d9dee3;color:#555555;font-size:13px',
};

function renderLines(text) {
  return text.split('\n').map((line, index) => (index === 0 ? line : html`<br />${line}`));
}

function renderDetail([label, value]) {
  return html`<tr valign="baseline">
    <th scope="row" style="${STYLES.label}">${label}</th>
    <td>${renderLines(value)}</td>
  </tr>`;
}

function renderEntry({ title, severity, warning, details }) {
  return html`<div style="${STYLES.entry} ${SEVERITY_COLORS[severity] ?? NEUTRAL_COLOR}">
    <b>${renderLines(title)}</b>
    ${warning ? html`<div style="${STYLES.warning}">${warning}</div>` : ''}
    <table style="${STYLES.table}">
      ${details.map(renderDetail)}
    </table>
  </div>`;
}

function renderSection({ heading, entries, remainder }) {
  return [
    heading ? html`<h2 style="${STYLES.heading}">${heading}</h2>` : '',
    entries.map(renderEntry),
    remainder ? html`<p><b>${remainder}</b></p>` : '',
  ];
}

/** Returns the HTML part of a notification (see layout.js). It has no link, image or script. */
export function renderHtml(content) {
  const { language, subject, greeting, introduction, sections, instruction, footer } = content;
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${subject}</title>
      </head>
      <body style="${STYLES.body}">
        <div style="${STYLES.page}">
          <div style="${STYLES.brand}">Rondalog</div>
          <p>${greeting}</p>
          <p>${introduction}</p>
          ${sections.map(renderSection)}
          <p>${instruction}</p>
          <p style="${STYLES.footer}">${footer}</p>
        </div>
      </body>
    </html>`.source;
}
