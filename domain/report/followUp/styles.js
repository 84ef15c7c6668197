// Added to the signed report's styles. The dark header tells the two documents apart at a glance.
export const FOLLOW_UP_STYLES = `
.open { --accent: #92400e; --tint: #fef3c7; }
.in_progress, .done { --accent: #1565c0; --tint: #e8f4ff; }
.closed { --accent: #2e7d32; --tint: #e8f5e9; }
.overdue { --accent: #c62828; --tint: #ffebee; }

header.columns { border-bottom: 4px double var(--text); }
.team-name, h2 { color: var(--text); }
.counts li:last-child { margin-left: 12px; }
.disclaimer { margin-top: 12px; }

.status { display: inline-block; padding: 0 8px; border: 1px solid; border-radius: 1rem; color: var(--accent); background: var(--tint); font-size: 0.88rem; font-weight: 700; }
.status-column { flex: none; padding-left: 16px; text-align: right; }
.severity { color: var(--accent); }

.description { margin-bottom: 3px; }
.stage { margin-top: 7px; padding-top: 5px; border-top: 1px solid var(--border); }
.caution { margin-top: 7px; color: #92400e; font-weight: 500; }

@media print, (min-width: 561px) {
  .finding dt, .note-label { width: 8.6rem; }
  .note { margin: 0; padding: 2px 0 2px 8.6rem; }
  .note-label { float: left; margin: 1px 0 0 -8.6rem; font-size: 0.92rem; font-weight: 400; }
}
@media screen and (max-width: 560px) {
  .counts li:last-child { margin-left: 0; }
  .status-column { display: flex; flex: auto; flex-wrap: wrap; align-items: baseline; gap: 2px 8px; padding: 4px 0 0; text-align: left; }
}
`;
