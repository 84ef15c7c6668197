/**
 * Puts the record `id` at `targetIndex` among the ordered `siblings`, which need not include it.
 * Returns `{ id, order }` for that record and for each sibling whose `order` must change.
 */
export function getOrderChanges(siblings, id, targetIndex) {
  const records = siblings.filter((sibling) => sibling.id !== id);
  records.splice(targetIndex, 0, { id, order: null });
  return records.flatMap((record, order) =>
    record.order === order ? [] : { id: record.id, order },
  );
}

/**
 * Returns each position that the record `id` can take among the ordered `siblings`, as
 * `{ targetIndex, previousSibling, isLast, isCurrent }`. The first has no `previousSibling`.
 */
export function listMoveTargets(siblings, id) {
  const otherSiblings = siblings.filter((sibling) => sibling.id !== id);
  return [null, ...otherSiblings].map((previousSibling, targetIndex) => ({
    targetIndex,
    previousSibling,
    isLast: targetIndex === otherSiblings.length,
    isCurrent: siblings[targetIndex]?.id === id,
  }));
}
