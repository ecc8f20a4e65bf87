import {
  EVERYTHING_FILTER,
  isHoldingInView,
} from '../../../src/domain/figures/viewFilter';
import { createAccount, createHolding } from '../../support/factories';

const broker = createAccount({ type: 'broker' });

test.each([
  { personIds: [], includeJoint: false, expectedOwners: ['a', 'b', null] },
  { personIds: ['a'], includeJoint: false, expectedOwners: ['a'] },
  { personIds: ['a'], includeJoint: true, expectedOwners: ['a', null] },
  { personIds: ['a', 'b'], includeJoint: false, expectedOwners: ['a', 'b'] },
])(
  'personIds $personIds with includeJoint $includeJoint match owners $expectedOwners',
  ({ personIds, includeJoint, expectedOwners }) => {
    const filter = { ...EVERYTHING_FILTER, personIds, includeJoint };

    const owners = ['a', 'b', null].filter(ownerPersonId =>
      isHoldingInView(createHolding({ ownerPersonId }), broker, filter),
    );

    expect(owners).toEqual(expectedOwners);
  },
);

test('excludes a holding whose account is not listed', () => {
  const filter = { ...EVERYTHING_FILTER, accountIds: ['other-account'] };

  expect(isHoldingInView(createHolding(), broker, filter)).toBe(false);
});

test('excludes a listed account whose type is not listed', () => {
  const filter = {
    ...EVERYTHING_FILTER,
    accountIds: [broker.id],
    accountTypes: ['pension'],
  };

  expect(isHoldingInView(createHolding(), broker, filter)).toBe(false);
});

test('includes a holding that matches every filter', () => {
  const filter = {
    personIds: ['a'],
    accountIds: [broker.id],
    accountTypes: ['broker'],
    includeJoint: false,
  };

  expect(
    isHoldingInView(createHolding({ ownerPersonId: 'a' }), broker, filter),
  ).toBe(true);
});
