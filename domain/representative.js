// The area's representative signs before the inspector completes. Until then the phone holds a
// `representative`: `{ signerName, role }` as typed and, once signed, the `signature` with the
// `reviewedJson` of the content that it was given for. A hash would be slow without a JIT.
import { z } from 'zod';

import { nameSchema, normalizeLine } from './text.js';

export const NO_REPRESENTATIVE = { signerName: '', role: '' };

export const representativeSchema = z.object({ signerName: nameSchema, role: nameSchema });

/**
 * Returns `{ signerName, role, status, signature }` for the reviewed `content`. `signature` is null
 * unless `status` is 'signed'. The other statuses are 'absent', 'unsigned' (a name or role is
 * typed) and 'outdated' (the signature was given for other content).
 */
export function reviewRepresentative({ signerName, role, signature, reviewedJson }, content) {
  const fields = { signerName, role, signature: null };
  if (!signature) {
    const hasText = normalizeLine(signerName + role) !== '';
    return { ...fields, status: hasText ? 'unsigned' : 'absent' };
  }
  return reviewedJson === JSON.stringify(content)
    ? { ...fields, status: 'signed', signature }
    : { ...fields, status: 'outdated' };
}

/** Returns true if the result of reviewRepresentative prevents completion. */
export function isRepresentativePending({ status }) {
  return status === 'unsigned' || status === 'outdated';
}
