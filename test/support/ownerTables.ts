import {
  createAccount,
  createHolding,
  createPerson,
  createValuation,
} from './factories';

export const personA = createPerson({ name: 'A', color: '#B9B3FA' });
export const personB = createPerson({ name: 'B', color: '#72E1F5' });
export const personC = createPerson({ name: 'C', color: '#F0BF54' });
export const broker = createAccount({ name: 'Shared broker' });
const pension = createAccount({ name: 'Work plan', type: 'pension' });

const HOLDINGS = [
  { name: 'Fund A', owner: personA, account: broker, value: '300.00' },
  { name: 'Fund B', owner: personB, account: pension, value: '500.00' },
  { name: 'Joint fund', owner: null, account: broker, value: '200.00' },
];

/**
 * A owns 300 and 200 is joint, both in the broker account. B owns 500 in the
 * pension account. With fewer than two `people`, all three are joint.
 */
export function createOwnerTables({
  people = [personA, personB],
  views = [],
} = {}) {
  const holdings = HOLDINGS.map(({ name, owner, account }) =>
    createHolding({
      name,
      accountId: account.id,
      ownerPersonId: people.length >= 2 ? (owner?.id ?? null) : null,
    }),
  );
  return {
    people,
    views,
    accounts: [broker, pension],
    holdings,
    valuations: holdings.map(({ id }, index) =>
      createValuation({
        holdingId: id,
        date: '2026-12-31',
        value: HOLDINGS[index].value,
      }),
    ),
  };
}

/** Returns each holding's owner id, keyed by the holding's name. */
export function getOwnerIdsByName({ holdings }) {
  return Object.fromEntries(
    holdings.map(({ name, ownerPersonId }) => [name, ownerPersonId]),
  );
}
