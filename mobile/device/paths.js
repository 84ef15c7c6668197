// Android throws on some ASCII punctuation, such as square brackets. Other scripts are
// percent-encoded, and so are safe.
const SEGMENT_PATTERN = /^(?!\.)[\w.\u00A0-\uFFFF-]+$/;

/** Throws unless `path` names an entry inside the document directory on both platforms. */
export function assertValidPath(path) {
  if (!path.split('/').every((segment) => SEGMENT_PATTERN.test(segment))) {
    throw new Error(
      `path "${path}" must be relative, and its segments must consist of letters, digits, ` +
        'hyphens, underscores and non-leading dots.',
    );
  }
}
