// WebKit honours `break-inside` on a block but not on a table row or a flex item, so each row of
// the report is a block of its own. Widths are relative, because WebKit prints a CSS pixel larger
// than Chromium does.
export const REPORT_STYLES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html {
  --text: #2c3e50; --secondary: #555555; --primary: #1565c0; --border: #d9dee3;
  --accent: #555555; --tint: #f4f6f9;
  -webkit-print-color-adjust: exact; print-color-adjust: exact;
  -webkit-text-size-adjust: 100%; text-size-adjust: 100%;
  font: 13px/1.4 -apple-system, Roboto, Arial, sans-serif;
  font-variant-ligatures: no-common-ligatures;
  color: var(--text); background: #ffffff; overflow-wrap: break-word;
}
.compliant { --accent: #2e7d32; --tint: #e8f5e9; }
.noncompliant, .critical { --accent: #c62828; --tint: #ffebee; }
.high { --accent: #c2410c; --tint: #fff1e6; }
.medium, .unanswered, .still-open { --accent: #92400e; --tint: #fef3c7; }
.low, .findings { --accent: #1565c0; --tint: #e8f4ff; }

.unbreakable, .item, .finding, .photo-row { page-break-inside: avoid; break-inside: avoid; }
h2, .heading { break-after: avoid; }
.columns { display: flex; align-items: baseline; }
.main-column { flex: 1; min-width: 0; }
.user-text { white-space: pre-wrap; unicode-bidi: plaintext; tab-size: 4; }
.secondary, dt, .answer-time { color: var(--secondary); font-size: 0.92rem; }

h1 { font-size: 1.9rem; line-height: 1.25; }
h2 { padding: 20px 0 6px; color: var(--primary); font-size: 1.3rem; }
h3 { min-width: 0; font-size: 1.05rem; }
.heading { flex-wrap: wrap; justify-content: space-between; column-gap: 16px; }

.notice { margin-bottom: 16px; padding: 10px 14px; border: 2px solid var(--accent); border-radius: 6px; background: var(--tint); }
.notice h2 { padding: 0 0 4px; color: var(--accent); font-size: 1.45rem; line-height: 1.25; }
.notice > p + p { margin-top: 6px; }

header.columns { align-items: flex-end; margin-bottom: 12px; padding-bottom: 10px; border-bottom: 3px solid #1976d2; }
.team { display: flex; flex-wrap: wrap; align-items: center; }
.team img { flex: none; width: auto; max-width: 18rem; max-height: 4.6rem; margin: 0 12px 6px 0; background: none; }
.team-name { flex: 1 1 9rem; min-width: 0; color: var(--primary); font-size: 1.1rem; font-weight: 700; }
.score { margin-left: 20px; text-align: right; }
.score-value { font-size: 2.6rem; line-height: 1; }

dl { display: flex; flex-wrap: wrap; }
.detail { display: flex; align-items: baseline; width: 50%; padding: 2px 12px 2px 0; }
dt { flex: none; width: 7rem; padding-right: 6px; }
dd { min-width: 0; font-weight: 500; }

.counts { display: flex; gap: 8px; margin-top: 14px; list-style: none; }
.counts li { flex: 1; padding: 8px 4px; border-radius: 6px; color: var(--accent); background: var(--tint); font-size: 0.92rem; text-align: center; }
.counts b { display: block; font-size: 1.6rem; line-height: 1.2; }

.badge { display: inline-block; padding: 1px 8px; border-radius: 4px; color: var(--accent); background: var(--tint); font-size: 0.92rem; font-weight: 700; }
.critical .badge, .high .badge { color: #ffffff; background: var(--accent); }
.note { margin-top: 5px; }
.note-label { color: var(--secondary); font-size: 0.85rem; font-weight: 700; }

.finding { margin-top: 18px; padding-left: 12px; border-left: 4px solid var(--accent); }
.heading + .finding { margin-top: 2px; }
.repeat { color: #92400e; font-size: 0.92rem; font-weight: 700; }
.description { margin-top: 5px; font-size: 1.08rem; font-weight: 500; }

.section-heading { margin-top: 10px; padding: 6px 8px; background: #e8f4ff; }
h2 + .unbreakable .section-heading { margin-top: 0; }
.item { padding: 6px 8px 6px 3rem; border-top: 1px solid var(--border); }
.section-heading + .item { border-top: 0; }
.item-number { flex: none; width: 3rem; margin-left: -3rem; padding-left: 8px; color: var(--secondary); font-size: 0.92rem; white-space: nowrap; }
.answer { flex: none; width: 9rem; padding-left: 12px; color: var(--accent); font-weight: 700; }
.answer-time { flex: none; width: 9rem; text-align: right; }
.finding-reference { margin-top: 5px; font-size: 0.85rem; }
.finding.continuation { margin-top: 0; }
.item.continuation { margin-top: -6px; padding-top: 0; border-top: 0; }

.photo-row { display: flex; column-gap: 8px; padding-top: 8px; }
figure { width: var(--width); min-width: 0; }
img { display: block; width: 100%; aspect-ratio: var(--aspect-ratio); object-fit: contain; background: #f4f6f9; }
figcaption { padding-top: 3px; color: var(--secondary); font-size: 0.77rem; line-height: 1.3; }
figcaption b { display: block; }
.photo-time { display: inline-block; }
.photo-note { display: block; }

.signature { align-items: flex-end; column-gap: 28px; }
.signature svg { flex: none; width: 260px; height: 105px; overflow: visible; border-bottom: 1px solid var(--text); }
.signature path { fill: none; stroke: #1a1a2e; stroke-linecap: round; stroke-linejoin: round; }
.signature dl { flex: 1; min-width: 0; }
.signature .detail { width: 100%; }
.representative { margin-top: 16px; padding-top: 10px; border-top: 1px solid var(--border); }
.representative .signature { margin-top: 8px; }
.verification { margin-top: 14px; }
.verification .columns { align-items: center; column-gap: 8px; }
.qr-code { flex: none; width: 136px; }
.qr-code svg { display: block; width: 136px; height: 136px; shape-rendering: crispEdges; }
.verification-url { display: block; color: var(--primary); font-size: 0.69rem; word-break: break-all; }
footer { margin-top: 16px; color: var(--secondary); font-size: 0.77rem; }
`;

export const PREVIEW_STYLES = `
@media screen {
  html { font-size: 14px; }
  body { max-width: 780px; margin: 0 auto; padding: 16px; }
}
@media screen and (max-width: 560px) {
  h1 { font-size: 1.5rem; }
  .team img { max-width: 80%; }
  header.columns, .signature { display: block; }
  .score { display: flex; flex-wrap: wrap; align-items: baseline; justify-content: space-between; margin: 10px 0 0; }
  .score-value { font-size: 2rem; }
  .detail { width: 100%; padding-right: 0; }
  .counts, .item .columns { flex-wrap: wrap; }
  .counts li { flex-basis: 25%; }
  .counts li:nth-child(-n + 2) { flex-basis: 40%; }
  .item { padding-right: 0; }
  .item .main-column { flex-basis: 100%; }
  .answer { flex: auto; width: auto; padding: 2px 8px 0 0; }
  .answer-time { width: auto; }
  .photo-row { flex-direction: column; row-gap: 8px; }
  figure { display: flex; align-items: flex-start; column-gap: 10px; width: 100%; }
  img { flex: none; width: 50%; }
  figcaption { min-width: 0; font-size: 0.86rem; }
  .signature svg { max-width: 100%; }
  .verification .columns { flex-wrap: wrap; }
  .verification .main-column { flex-basis: 10rem; }
}
`;
