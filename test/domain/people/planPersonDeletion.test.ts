import {
  applyChangeSet,
  buildHousehold,
} from '../../../src/domain/household/applyChangeSet';
import {
  getPersonDeletionEffects,
  planPersonDeletion,
} from '../../../src/domain/people/planPersonDeletion';
import {
  createHolding,
  createPerson,
  createSavedView,
} from '../../support/factories';

const [a, b, c] = ['a', 'b', 'c'].map(id => createPerson({ id }));
const holdings = ['a', 'b', null].map(ownerPersonId =>
  createHolding({ ownerPersonId }),
);
const viewOfA = createSavedView({ personIds: ['a'] });
const viewOfB = createSavedView({ personIds: ['b'] });
const viewOfBoth = createSavedView({ personIds: ['a', 'b'] });
const unfilteredView = createSavedView();
const views = [viewOfA, viewOfB, viewOfBoth, unfilteredView];

function deletePersonA(household, newOwnerId = null) {
  return applyChangeSet(
    household,
    planPersonDeletion(household, { personId: 'a', newOwnerId }),
  );
}

function getOwnerIds(household) {
  return household.holdings.map(holding => holding.ownerPersonId);
}

describe('with two people remaining', () => {
  const household = buildHousehold({ people: [a, b, c], holdings, views });

  test('deletes the person', () => {
    expect(deletePersonA(household).people).toEqual([b, c]);
  });

  test.each(['c', null])('gives their holdings to %s', newOwnerId => {
    expect(getOwnerIds(deletePersonA(household, newOwnerId))).toEqual([
      newOwnerId,
      'b',
      null,
    ]);
  });

  test('removes the person from filters and deletes emptied views', () => {
    expect(deletePersonA(household).views).toEqual([
      viewOfB,
      { ...viewOfBoth, personIds: ['b'] },
      unfilteredView,
    ]);
  });

  test('reports the deleted views and no widened view', () => {
    expect(getPersonDeletionEffects(household, 'a')).toEqual({
      removesAllOwners: false,
      deletedViews: [viewOfA],
      widenedViews: [],
    });
  });

  test('rejects the deleted person as the new owner', () => {
    expect(() => deletePersonA(household, 'a')).toThrow(
      'newOwnerId equals personId "a"',
    );
  });
});

describe('with one person remaining', () => {
  const household = buildHousehold({ people: [a, b], holdings, views });

  test('makes every holding joint and ignores newOwnerId', () => {
    expect(getOwnerIds(deletePersonA(household, 'b'))).toEqual([
      null,
      null,
      null,
    ]);
  });

  test('deletes emptied views and clears the other person filters', () => {
    expect(deletePersonA(household).views).toEqual([
      { ...viewOfB, personIds: [] },
      { ...viewOfBoth, personIds: [] },
      unfilteredView,
    ]);
  });

  test('reports the deleted and the widened views', () => {
    expect(getPersonDeletionEffects(household, 'a')).toEqual({
      removesAllOwners: true,
      deletedViews: [viewOfA],
      widenedViews: [viewOfB, viewOfBoth],
    });
  });
});
