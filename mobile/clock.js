/** Returns the time of the service `clock`, in epoch milliseconds. */
export function getNowMs({ clock }) {
  return Date.parse(clock.getTimestamp());
}
