import fc from 'fast-check';
import {
  filterByView,
  listHoldingFigures,
} from '../../../src/domain/figures/holdingFigures';
import { calculateSummary } from '../../../src/domain/figures/summary';
import {
  applyChangeSet,
  buildHousehold,
} from '../../../src/domain/household/applyChangeSet';
import { invertChangeSet } from '../../../src/domain/household/invertChangeSet';
import {
  getPersonDeletionEffects,
  planPersonDeletion,
} from '../../../src/domain/people/planPersonDeletion';
import {
  createAccount,
  createHolding,
  createPerson,
  createSavedView,
  createValuation,
  TODAY,
} from '../../support/factories';

const accounts = [createAccount(), createAccount({ type: 'loan' })];

function buildDeletion({ personIds, holdingSpecs, filters, newOwnerId }) {
  const holdings = holdingSpecs.map(({ account, ownerPersonId }) =>
    createHolding({ accountId: account.id, ownerPersonId }),
  );
  const before = buildHousehold({
    people: personIds.map(id => createPerson({ id })),
    accounts,
    holdings,
    valuations: holdings.map(({ id }, index) =>
      createValuation({ holdingId: id, value: `${holdingSpecs[index].value}` }),
    ),
    views: filters.map(createSavedView),
  });
  const changes = planPersonDeletion(before, { personId: 'a', newOwnerId });
  return { before, changes, after: applyChangeSet(before, changes) };
}

/** A random household of two to four people, from which `a` is deleted. */
const deletionArbitrary = fc
  .subarray(['b', 'c', 'd'], { minLength: 1 })
  .chain(otherIds =>
    fc.record({
      personIds: fc.constant(['a', ...otherIds]),
      newOwnerId: fc.constantFrom(null, ...otherIds),
      holdingSpecs: fc.array(
        fc.record({
          account: fc.constantFrom(...accounts),
          ownerPersonId: fc.constantFrom(null, 'a', ...otherIds),
          value: fc.nat(),
        }),
      ),
      filters: fc.array(
        fc.record({
          personIds: fc.subarray(['a', ...otherIds]),
          includeJoint: fc.boolean(),
        }),
      ),
    }),
  )
  .map(buildDeletion);

function assertForEveryDeletion(assertion) {
  fc.assert(fc.property(deletionArbitrary, assertion));
}

function getMatchingIds(household, view) {
  return filterByView(listHoldingFigures(household, TODAY), view).map(
    ({ holding }) => holding.id,
  );
}

test('deleting a person never changes Everything', () => {
  assertForEveryDeletion(({ before, after }) => {
    expect(calculateSummary(listHoldingFigures(after, TODAY))).toEqual(
      calculateSummary(listHoldingFigures(before, TODAY)),
    );
  });
});

test('no holding or view references the deleted person', () => {
  assertForEveryDeletion(({ after }) => {
    expect([
      ...after.holdings.map(holding => holding.ownerPersonId),
      ...after.views.flatMap(view => view.personIds),
    ]).not.toContain('a');
  });
});

test('a view matches more of the same holdings only if reported as widened', () => {
  assertForEveryDeletion(({ before, after }) => {
    const { widenedViews } = getPersonDeletionEffects(before, 'a');
    const unreportedViews = after.views.filter(
      view => !widenedViews.some(({ id }) => id === view.id),
    );

    for (const view of unreportedViews) {
      const previousView = before.views.find(({ id }) => id === view.id);
      expect(getMatchingIds(before, previousView)).toEqual(
        expect.arrayContaining(getMatchingIds(before, view)),
      );
    }
  });
});

test('the inverted change set restores the household', () => {
  assertForEveryDeletion(({ before, changes, after }) => {
    expect(applyChangeSet(after, invertChangeSet(before, changes))).toEqual(
      before,
    );
  });
});
