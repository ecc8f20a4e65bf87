import { describeViewFilter } from '../../../src/domain/views/describeViewFilter';
import {
  createAccount,
  createPerson,
  createSavedView,
} from '../../support/factories';

const people = ['Maya', 'Leo'].map(name => createPerson({ id: name, name }));
const accounts = ['X', 'Y', 'Z'].map(name => createAccount({ id: name, name }));

test.each([
  [{}, 'All holdings'],
  [{ personIds: ['Maya'] }, 'Maya and joint · all accounts'],
  [
    { personIds: ['Leo', 'Maya'], includeJoint: false, accountIds: ['X'] },
    'Maya and Leo · X',
  ],
  [{ accountIds: ['X', 'Y', 'Z'] }, '3 accounts'],
  [{ accountTypes: ['deposit', 'bank'] }, 'Banks, Deposits'],
  [{ accountTypes: ['broker', 'bank', 'loan', 'other'] }, '4 account types'],
  [{ accountIds: ['X', 'Y'], accountTypes: ['broker'] }, 'X, Y · Brokers'],
])('describes %j as "%s"', (filter, expectedText) => {
  expect(describeViewFilter(createSavedView(filter), people, accounts)).toBe(
    expectedText,
  );
});
