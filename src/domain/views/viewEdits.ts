import type { ChangeSet, EditContext } from '../household/changeSet';
import type { SavedView } from '../household/entities';
import { getById, type Household } from '../household/household';
import { getNextSortOrder } from '../household/rowOrder';

export type ViewFields = Omit<SavedView, 'id' | 'sortOrder'>;

/** Creates a view after the existing ones when `viewId` is undefined. */
export function planViewSave(
  household: Household,
  { viewId, ...fields }: ViewFields & { viewId?: string },
  context: EditContext,
): ChangeSet {
  const { id, sortOrder } =
    viewId === undefined
      ? {
          id: context.generateId(),
          sortOrder: getNextSortOrder(household.views),
        }
      : getById(household.views, viewId);
  return { saved: { views: [{ ...fields, id, sortOrder }] } };
}

/** Moves a view to `toIndex` and saves the views whose `sortOrder` changes. */
export function planViewMove(
  { views }: Household,
  { viewId, toIndex }: { viewId: string; toIndex: number },
): ChangeSet {
  if (toIndex < 0 || toIndex >= views.length) {
    throw new Error(
      `planViewMove: expected toIndex in 0..${views.length - 1}, received ${toIndex}`,
    );
  }
  const reorderedViews = views.filter(view => view.id !== viewId);
  reorderedViews.splice(toIndex, 0, getById(views, viewId));
  return {
    saved: {
      views: reorderedViews.flatMap((view, sortOrder) =>
        view.sortOrder === sortOrder ? [] : [{ ...view, sortOrder }],
      ),
    },
  };
}

export function planViewDeletion(
  household: Household,
  viewId: string,
): ChangeSet {
  return { deleted: { views: [getById(household.views, viewId)] } };
}
