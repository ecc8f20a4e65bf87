import {
  isAccountTypeAllowed,
  planAccountCreation,
  planAccountUpdate,
} from '../../../src/domain/accounts/planAccountSave';
import {
  applyChangeSet,
  buildHousehold,
} from '../../../src/domain/household/applyChangeSet';
import {
  createAccount,
  createEditContext,
  createHolding,
} from '../../support/factories';

const input = { name: 'Savings', type: 'bank', institution: null, note: null };

function buildHouseholdWithHolding(account, holdingOverrides = {}) {
  return buildHousehold({
    accounts: [account],
    holdings: [createHolding({ accountId: account.id, ...holdingOverrides })],
  });
}

test('sorts a new account after the existing accounts', () => {
  const household = buildHousehold({
    accounts: [createAccount({ name: 'Broker', sortOrder: 7 })],
  });

  const changes = planAccountCreation(household, input, createEditContext());

  const { accounts } = applyChangeSet(household, changes);
  expect(accounts.map(({ name }) => name)).toEqual(['Broker', 'Savings']);
});

test('an update changes the input fields and updatedAt only', () => {
  const account = createAccount({ note: 'Old note' });
  const now = '2027-02-01T10:00:00.000Z';

  const changes = planAccountUpdate(
    buildHousehold({ accounts: [account] }),
    { ...input, accountId: account.id },
    createEditContext({ now }),
  );

  expect(changes).toEqual({
    saved: { accounts: [{ ...account, ...input, updatedAt: now }] },
  });
});

test.each([
  ['broker', 'pension', true],
  ['loan', 'loan', true],
  ['broker', 'loan', false],
  ['loan', 'bank', false],
])('with holdings, changing %s to %s is allowed: %s', (from, to, expected) => {
  const account = createAccount({ type: from });
  const household = buildHouseholdWithHolding(account);

  expect(isAccountTypeAllowed(household, account, to)).toBe(expected);
});

test('an account without holdings can become a loan', () => {
  const account = createAccount();
  const household = buildHousehold({ accounts: [account] });

  expect(isAccountTypeAllowed(household, account, 'loan')).toBe(true);
});

test('an account with a closed holding cannot become a loan', () => {
  const account = createAccount();
  const household = buildHouseholdWithHolding(account, { archived: true });

  expect(() =>
    planAccountUpdate(
      household,
      { ...input, type: 'loan', accountId: account.id },
      createEditContext(),
    ),
  ).toThrow('cannot change from "broker" to "loan"');
});
