import { MAX_COMMENT_LENGTH } from './limits.js';
import { createTextSchema } from './text.js';

export const voidReasonSchema = createTextSchema({
  minLength: 1,
  maxLength: MAX_COMMENT_LENGTH,
  isMultiline: true,
});
