import { useState } from 'react';
import type { SavedView } from '../../domain/household/entities';
import type { RouteParams } from '../../navigation/routes';

/**
 * Tracks the selected page by view id, so that it follows a moved view and
 * falls back to Everything (index 0) for a deleted one. Navigating to the
 * Dashboard with parameters selects their view; without any, the page stays.
 */
export function usePageSelection(
  views: readonly SavedView[],
  routeParams: RouteParams['Dashboard'],
) {
  const [viewId, setViewId] = useState(routeParams?.viewId);
  const [request, setRequest] = useState({ routeParams, count: 0 });

  if (routeParams && routeParams !== request.routeParams) {
    setRequest({ routeParams, count: request.count + 1 });
    setViewId(routeParams.viewId);
  }

  return {
    selectedIndex: views.findIndex(view => view.id === viewId) + 1,
    selectIndex: (index: number) => setViewId(views[index - 1]?.id),
    /** Changes when `selectedIndex` can have changed without the pager moving. */
    pagerKey: [request.count, ...views.map(view => view.id)].join(),
  };
}
