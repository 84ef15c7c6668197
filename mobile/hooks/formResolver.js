// Metro resolves @hookform/resolvers/zod to its CommonJS build, which would add a second copy of
// react-hook-form, 0.1 MB, to the bundle.
import { toNestErrors } from '@hookform/resolvers';

/** Returns the react-hook-form `resolver` of a zod `schema`. A field's error is its first issue. */
export function createFormResolver(schema) {
  return (values, _context, options) => {
    const { success, data, error } = schema.safeParse(values);
    if (success) {
      return { values: data, errors: {} };
    }
    const errorsByPath = {};
    for (const { path, code, message } of error.issues) {
      errorsByPath[path.join('.')] ??= { type: code, message };
    }
    return { values: {}, errors: toNestErrors(errorsByPath, options) };
  };
}
