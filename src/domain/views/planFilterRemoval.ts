import type { SavedView } from '../household/entities';

/** A `ChangeSet` whose two lists of views are always present. */
interface ViewChanges {
  readonly saved: { readonly views: readonly SavedView[] };
  readonly deleted: { readonly views: readonly SavedView[] };
}

/**
 * Removes a deleted account or person from every view's filter. An empty filter
 * matches everything, so a view that loses its last entry is deleted instead of
 * being widened.
 */
export function planFilterRemoval(
  views: readonly SavedView[],
  filterName: 'accountIds' | 'personIds',
  removedId: string,
): ViewChanges {
  const affectedViews = views.filter(view =>
    view[filterName].includes(removedId),
  );
  const isEmptied = (view: SavedView) =>
    view[filterName].every(id => id === removedId);

  return {
    saved: {
      views: affectedViews
        .filter(view => !isEmptied(view))
        .map(view => ({
          ...view,
          [filterName]: view[filterName].filter(id => id !== removedId),
        })),
    },
    deleted: { views: affectedViews.filter(isEmptied) },
  };
}
