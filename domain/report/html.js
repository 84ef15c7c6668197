import escapeHtml from 'escape-html';

/** Returns `source` as markup that `html` does not escape. Never pass it a user's text. */
export function createMarkup(source) {
  return { source };
}

function serializeValue(value) {
  if (Array.isArray(value)) {
    return value.map(serializeValue).join('');
  }
  return typeof value === 'object' ? value.source : escapeHtml(value);
}

/**
 * A template tag that returns markup. It escapes each interpolated string and number, keeps
 * interpolated markup as it is, and concatenates arrays. The template's indentation is dropped.
 */
export function html(literals, ...values) {
  const unindentedLiterals = literals.map((literal) => literal.replace(/\n\s+/g, '\n'));
  return createMarkup(String.raw({ raw: unindentedLiterals }, ...values.map(serializeValue)));
}
