import { createMarkup, html } from './html.js';
import { buildPageRule } from './pageRule.js';
import { PREVIEW_STYLES, REPORT_STYLES } from './styles.js';

const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

/**
 * Returns the HTML document of the markup in `sections`. `title` is also the page footer.
 * `cssMargin` is the page margin in points, or null if the printer adds it.
 */
export function renderDocument({ language, title, sections, cssMargin, extraStyles = '' }) {
  const pageRule = cssMargin === null ? '' : buildPageRule(cssMargin, title);
  const styles = [pageRule, REPORT_STYLES, PREVIEW_STYLES, extraStyles].join('');

  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${createMarkup(`<style>${styles}</style>`)}
      </head>
      <body>
        ${sections.map((section) => html`<section>${section}</section>`)}
      </body>
    </html>`.source;
}
