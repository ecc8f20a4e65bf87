import type { ChangeSet, EditContext } from '../household/changeSet';
import type { Holding, Person } from '../household/entities';
import {
  getById,
  hasMultiplePeople,
  type Household,
} from '../household/household';

type PersonFields = Pick<Person, 'name' | 'color'>;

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

export function getAssignedOwnerId(
  holding: Holding,
  assignments: OwnerAssignments,
): string | null {
  const assignedId = assignments[holding.id];
  return assignedId === undefined ? holding.ownerPersonId : assignedId;
}

/** Returns the holdings whose owner changes, each with its new owner. */
export function listReassignedHoldings(
  { people, holdings }: Household,
  assignments: OwnerAssignments,
): Holding[] {
  if (!hasMultiplePeople(people)) {
    return [];
  }
  return holdings.flatMap(holding => {
    const ownerPersonId = getAssignedOwnerId(holding, assignments);
    return ownerPersonId === holding.ownerPersonId
      ? []
      : [{ ...holding, ownerPersonId }];
  });
}

export function planOwnerAssignment(
  household: Household,
  assignments: OwnerAssignments,
): ChangeSet {
  return {
    saved: { holdings: listReassignedHoldings(household, assignments) },
  };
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
