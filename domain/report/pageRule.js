// The characters that could end a CSS string or its style element.
const CSS_UNSAFE_PATTERN = /["\\<\n\r\f]/g;

function escapeCssString(text) {
  return text.replace(CSS_UNSAFE_PATTERN, (unsafe) => `\\${unsafe.charCodeAt(0).toString(16)} `);
}

/**
 * Returns the `@page` rule for a `margin` in points. An engine that supports margin boxes also
 * prints `footerText` and the page number at the foot of each page.
 */
export function buildPageRule(margin, footerText) {
  const footerStyle = 'font: 10px Roboto, Arial, sans-serif; color: #555555';
  return `
@page {
  margin: ${margin}pt;
  @bottom-left { content: "${escapeCssString(footerText)}"; ${footerStyle}; }
  @bottom-right { content: counter(page) " / " counter(pages); ${footerStyle}; }
}`;
}
