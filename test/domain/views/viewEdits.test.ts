import fc from 'fast-check';
import {
  applyChangeSet,
  buildHousehold,
} from '../../../src/domain/household/applyChangeSet';
import {
  planViewDeletion,
  planViewMove,
  planViewSave,
} from '../../../src/domain/views/viewEdits';
import { createEditContext, createSavedView } from '../../support/factories';

const FIELDS = {
  name: 'Retirement',
  personIds: [],
  accountIds: [],
  accountTypes: ['pension'],
  includeJoint: true,
  targetAmount: '1000.00',
  targetDate: null,
};

function buildViews(...names) {
  return buildHousehold({
    views: names.map(name => createSavedView({ id: name, name })),
  });
}

function getNamesAfter(household, changes) {
  return applyChangeSet(household, changes).views.map(view => view.name);
}

test('adds a new view after the existing views', () => {
  const household = buildViews('A', 'B');

  const changes = planViewSave(household, FIELDS, createEditContext());

  expect(getNamesAfter(household, changes)).toEqual(['A', 'B', 'Retirement']);
});

test('keeps the id and sort order of an edited view', () => {
  const household = buildViews('A', 'B');
  const input = { ...FIELDS, viewId: 'A' };

  const changes = planViewSave(household, input, createEditContext());

  expect(changes.saved.views).toEqual([{ ...household.views[0], ...FIELDS }]);
});

test('deletes only the given view', () => {
  const household = buildViews('A', 'B');

  const changes = planViewDeletion(household, 'A');

  expect(getNamesAfter(household, changes)).toEqual(['B']);
});

test('moves a view to toIndex and keeps the order of the others', () => {
  const names = ['A', 'B', 'C', 'D', 'E'];
  const household = buildViews(...names);

  fc.assert(
    fc.property(fc.constantFrom(...names), fc.nat(4), (viewId, toIndex) => {
      const changes = planViewMove(household, { viewId, toIndex });
      const movedNames = getNamesAfter(household, changes);

      expect(movedNames[toIndex]).toBe(viewId);
      expect(movedNames.filter(name => name !== viewId)).toEqual(
        names.filter(name => name !== viewId),
      );
    }),
  );
});

test.each([-1, 2])('rejects the out-of-range toIndex %i', toIndex => {
  expect(() =>
    planViewMove(buildViews('A', 'B'), { viewId: 'A', toIndex }),
  ).toThrow(`expected toIndex in 0..1, received ${toIndex}`);
});
