import type { ChangeSet, EditContext } from '../household/changeSet';
import type { Person } from '../household/entities';
import {
  getById,
  hasMultiplePeople,
  type Household,
} from '../household/household';

export type PersonFields = Pick<Person, 'name' | 'color'>;

/** The owner's person id, keyed by holding id. Null means joint. */
export type OwnerAssignments = Readonly<Record<string, string | null>>;

/** Creates a person when `personId` is undefined. */
export function planPersonSave(
  household: Household,
  { personId, name, color }: PersonFields & { personId?: string },
  context: EditContext,
): ChangeSet {
  const { id, createdAt } =
    personId === undefined
      ? { id: context.generateId(), createdAt: context.now }
      : getById(household.people, personId);
  return { saved: { people: [{ id, name, color, createdAt }] } };
}

/** Saves only the holdings whose owner differs from the stored one. */
export function planOwnerAssignment(
  household: Household,
  assignments: OwnerAssignments,
): ChangeSet {
  const canHaveOwner = hasMultiplePeople(household.people);
  const holdings = household.holdings.flatMap(holding => {
    const assignedId = assignments[holding.id];
    if (assignedId === undefined) {
      return [];
    }
    const ownerPersonId = canHaveOwner ? assignedId : null;
    return ownerPersonId === holding.ownerPersonId
      ? []
      : [{ ...holding, ownerPersonId }];
  });
  return { saved: { holdings } };
}

/** Compares names without regard to letter case. */
export function findPersonByName(
  people: readonly Person[],
  name: string,
): Person | undefined {
  return people.find(
    person => person.name.toLowerCase() === name.toLowerCase(),
  );
}

/** Returns the first color of `palette` that the fewest people use. */
export function getLeastUsedColor(
  people: readonly Person[],
  palette: readonly string[],
): string {
  const countUses = (color: string) =>
    people.filter(person => person.color.toLowerCase() === color.toLowerCase())
      .length;
  return palette.reduce((leastUsed, color) =>
    countUses(color) < countUses(leastUsed) ? color : leastUsed,
  );
}
