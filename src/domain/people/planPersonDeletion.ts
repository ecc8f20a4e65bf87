import type { ChangeSet } from '../household/changeSet';
import type { SavedView } from '../household/entities';
import {
  findById,
  getById,
  hasMultiplePeople,
  type Household,
} from '../household/household';
import { planFilterRemoval } from '../views/planFilterRemoval';

interface PersonDeletionInput {
  readonly personId: string;
  /** Receives the person's holdings. Null means joint. */
  readonly newOwnerId: string | null;
}

/** The side effects that the confirmation must state. */
interface PersonDeletionEffects {
  /** Fewer than two people remain, so every holding becomes joint. */
  readonly removesAllOwners: boolean;
  readonly deletedViews: readonly SavedView[];
  /** The views that lose their whole person filter and match more holdings. */
  readonly widenedViews: readonly SavedView[];
}

export function getPersonDeletionEffects(
  { people, views }: Household,
  personId: string,
): PersonDeletionEffects {
  const removesAllOwners = !hasMultiplePeople(
    people.filter(person => person.id !== personId),
  );
  const deletedViews = planFilterRemoval(views, 'personIds', personId).deleted
    .views;
  const widenedViews = removesAllOwners
    ? views.filter(
        view => view.personIds.length > 0 && !findById(deletedViews, view.id),
      )
    : [];
  return { removesAllOwners, deletedViews, widenedViews };
}

export function planPersonDeletion(
  household: Household,
  { personId, newOwnerId }: PersonDeletionInput,
): ChangeSet {
  if (newOwnerId === personId) {
    throw new Error(
      `planPersonDeletion: newOwnerId equals personId "${personId}"`,
    );
  }
  const { people, holdings, views } = household;
  const { removesAllOwners, deletedViews, widenedViews } =
    getPersonDeletionEffects(household, personId);
  const deleted = { people: [getById(people, personId)], views: deletedViews };

  if (removesAllOwners) {
    return {
      saved: {
        holdings: holdings
          .filter(holding => holding.ownerPersonId !== null)
          .map(holding => ({ ...holding, ownerPersonId: null })),
        views: widenedViews.map(view => ({ ...view, personIds: [] })),
      },
      deleted,
    };
  }
  return {
    saved: {
      holdings: holdings
        .filter(holding => holding.ownerPersonId === personId)
        .map(holding => ({ ...holding, ownerPersonId: newOwnerId })),
      views: planFilterRemoval(views, 'personIds', personId).saved.views,
    },
    deleted,
  };
}
