import { voidInspection } from '../operations/voids.js';
import { useOperation } from './mutations.js';

/** The caller shows a failure. */
export function useVoidInspection() {
  return useOperation(voidInspection, { onError: undefined });
}
