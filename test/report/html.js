/** Returns the body of `html` without its tags, with each whitespace run as one space. */
export function getBodyText(html) {
  return html
    .slice(html.indexOf('<body>'))
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');
}

/** Returns the base64 data of each JPEG that `html` embeds. */
export function listEmbeddedJpegs(html) {
  return Array.from(html.matchAll(/src="data:image\/jpeg;base64,([^"]*)"/g), (match) => match[1]);
}
