import { useAutomaticSync } from '../../hooks/automaticSync.js';

/** A component of its own, so that a sync's changes of state do not render the navigator. */
export function AutomaticSync({ onOpenSync }) {
  useAutomaticSync(onOpenSync);
  return null;
}
