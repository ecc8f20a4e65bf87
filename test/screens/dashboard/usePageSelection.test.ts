import { renderHook } from '@testing-library/react-native';
import { usePageSelection } from '../../../src/screens/Dashboard/usePageSelection';
import { createSavedView } from '../../support/factories';

const views = [createSavedView(), createSavedView()];

function renderSelection(initialProps) {
  return renderHook(routeParams => usePageSelection(views, routeParams), {
    initialProps,
  });
}

test('new route parameters select their view and reset the pager', () => {
  const { result, rerender } = renderSelection({ viewId: views[0].id });
  const previousKey = result.current.pagerKey;

  rerender({ viewId: views[1].id });

  expect(result.current.selectedIndex).toBe(2);
  expect(result.current.pagerKey).not.toBe(previousKey);
});

test('route parameters without a view select Everything', () => {
  const { result, rerender } = renderSelection({ viewId: views[0].id });

  rerender({});

  expect(result.current.selectedIndex).toBe(0);
});

test('navigating without route parameters keeps the selection', () => {
  const { result, rerender } = renderSelection({ viewId: views[0].id });

  rerender(undefined);

  expect(result.current.selectedIndex).toBe(1);
});
