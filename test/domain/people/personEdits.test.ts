import { buildHousehold } from '../../../src/domain/household/applyChangeSet';
import {
  findPersonByName,
  getLeastUsedColor,
  planOwnerAssignment,
  planPersonSave,
} from '../../../src/domain/people/personEdits';
import {
  createEditContext,
  createHolding,
  createPerson,
} from '../../support/factories';

const maya = createPerson({ name: 'Maya', color: '#B9B3FA' });
const daniel = createPerson({ name: 'Daniel', color: '#72E1F5' });

test('creates a person with a generated id', () => {
  const context = createEditContext({ generateId: () => 'new-id' });
  const fields = { name: 'Leo', color: '#F0BF54' };

  expect(planPersonSave(buildHousehold({}), fields, context)).toEqual({
    saved: { people: [{ ...fields, id: 'new-id', createdAt: context.now }] },
  });
});

test('keeps the id and creation time of an edited person', () => {
  const household = buildHousehold({ people: [maya] });
  const input = { personId: maya.id, name: 'May', color: '#F0BF54' };

  expect(planPersonSave(household, input, createEditContext())).toEqual({
    saved: { people: [{ ...maya, name: 'May', color: '#F0BF54' }] },
  });
});

test('saves only the holdings whose owner changes', () => {
  const reassigned = createHolding({ ownerPersonId: maya.id });
  const unchanged = createHolding({ ownerPersonId: daniel.id });
  const omitted = createHolding({ ownerPersonId: maya.id });
  const household = buildHousehold({
    people: [maya, daniel],
    holdings: [reassigned, unchanged, omitted],
  });

  const changes = planOwnerAssignment(household, {
    [reassigned.id]: null,
    [unchanged.id]: daniel.id,
  });

  expect(changes.saved.holdings).toEqual([
    { ...reassigned, ownerPersonId: null },
  ]);
});

test('keeps every holding joint with one person', () => {
  const holding = createHolding();
  const household = buildHousehold({ people: [maya], holdings: [holding] });

  const changes = planOwnerAssignment(household, { [holding.id]: maya.id });

  expect(changes.saved.holdings).toEqual([]);
});

test('finds a person by name in any letter case', () => {
  expect(findPersonByName([maya, daniel], 'DANIEL')).toBe(daniel);
});

test('returns the first unused color', () => {
  const palette = ['#b9b3fa', '#F0BF54', '#72E1F5', '#FCA1A2'];

  expect(getLeastUsedColor([maya, daniel], palette)).toBe('#F0BF54');
});

test('reuses the palette from its start when every color is used', () => {
  const palette = ['#B9B3FA', '#72E1F5'];

  expect(getLeastUsedColor([maya, daniel], palette)).toBe('#B9B3FA');
});
