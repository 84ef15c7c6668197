import { QueryState } from './QueryState.js';
import { Screen } from './Screen.js';

/** A whole screen whose `query` is loading or has failed. */
export function PendingScreen({ title, query }) {
  return (
    <Screen title={title}>
      <QueryState query={query} />
    </Screen>
  );
}
