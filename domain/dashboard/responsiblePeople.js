import { groupRecordsBy, sumField } from '../collections.js';
import { normalizeLine, toSearchText } from '../text.js';
import { compareDates } from '../time.js';

function toPerson(key, groups, member) {
  const typedGroups = groups
    .filter((group) => group.userId === null)
    .sort((first, second) => second.planCount - first.planCount);
  return {
    key,
    name: member?.displayName ?? normalizeLine(typedGroups[0]?.typedName ?? ''),
    userId: groups.find((group) => group.userId !== null)?.userId ?? null,
    typedNames: typedGroups.map((group) => group.typedName),
    isDeactivated: member?.active === false,
    planCount: sumField(groups, 'planCount'),
    oldestDueDate: groups.map((group) => group.oldestDueDate).sort()[0],
  };
}

/**
 * Merges the `groups` that mean one person, and returns the people with the most plans first. A
 * group is `{ userId, typedName, planCount, oldestDueDate }`, where `userId` is null unless it is
 * one of `users`. As in the plan's form, case, spacing and accents do not distinguish typed names,
 * and the name of exactly one user means that user. The person named '' has the unassigned plans.
 */
export function mergeResponsiblePeople(groups, users) {
  const usersById = new Map(users.map((user) => [user.id, user]));
  const usersByName = groupRecordsBy(
    users.map(({ id, displayName }) => ({ id, searchName: toSearchText(displayName) })),
    'searchName',
  );

  function getTypedNameKey(typedName) {
    const searchName = toSearchText(typedName);
    const namedUsers = usersByName.get(searchName);
    return namedUsers?.length === 1 ? namedUsers[0].id : searchName;
  }

  const groupsByKey = groupRecordsBy(
    groups.map((group) => ({ ...group, key: group.userId ?? getTypedNameKey(group.typedName) })),
    'key',
  );
  return Array.from(groupsByKey, ([key, personGroups]) =>
    toPerson(key, personGroups, usersById.get(key)),
  ).sort(
    (first, second) =>
      second.planCount - first.planCount || compareDates(first.oldestDueDate, second.oldestDueDate),
  );
}
