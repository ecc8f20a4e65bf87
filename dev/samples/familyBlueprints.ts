import {
  describeFund,
  type AccountBlueprint,
  type HouseholdBlueprint,
} from './blueprint';
import { DANIEL, FAMILY_ACCOUNTS, LEO, MAYA } from './familyAccounts';

const MARKETS = [
  'American',
  'Asian',
  'Australian',
  'British',
  'Canadian',
  'Dutch',
  'European',
  'French',
  'German',
  'Global',
  'Indian',
  'Japanese',
  'Korean',
  'Latin',
  'Nordic',
  'Swiss',
];
const SECTORS = [
  'banks',
  'consumer',
  'energy',
  'health care',
  'industry',
  'materials',
  'property',
  'software',
  'telecoms',
  'utilities',
];

export const TYPICAL_BLUEPRINT: HouseholdBlueprint = {
  yearCount: 10,
  people: [
    { name: 'Maya', color: '#B9B3FA' },
    { name: 'Daniel', color: '#72E1F5' },
    { name: 'Leo', color: '#F0BF54' },
  ],
  accounts: FAMILY_ACCOUNTS,
  views: [
    { name: 'Maya', people: [MAYA], includeJoint: false },
    {
      name: 'Leo’s college',
      accountNames: ['College fund'],
      targetAmount: '80000.00',
      monthsToTarget: 79,
    },
    {
      name: 'Retirement',
      accountTypes: ['pension'],
      targetAmount: '900000.00',
      monthsToTarget: 240,
    },
    {
      name: 'Rainy day',
      accountTypes: ['bank', 'deposit'],
      targetAmount: '30000.00',
    },
    { name: 'Daniel and joint', people: [DANIEL] },
  ],
};

/** One fund for each sector of each market. */
function describeSectorAccount(
  name: string,
  markets: readonly string[],
): AccountBlueprint {
  const owners = [MAYA, DANIEL, undefined, LEO];
  return {
    name,
    type: 'broker',
    institution: 'Tradewell',
    holdings: markets.flatMap(market =>
      SECTORS.map((sector, index) =>
        describeFund(
          `${market} ${sector}`,
          (market.slice(0, 2) + sector.slice(0, 2)).toUpperCase(),
          300 + 50 * index,
          {
            owner: owners[index % owners.length],
            // The mix of the family's other holdings, which gives 10 times the rows.
            contribution: index < 6 ? 15 : 0,
            startsAt: index === 9 ? 0.85 : 0,
          },
        ),
      ),
    ),
  };
}

/** The same family with twice the history and 160 more funds. */
export const LARGE_BLUEPRINT: HouseholdBlueprint = {
  ...TYPICAL_BLUEPRINT,
  yearCount: 20,
  accounts: [
    ...FAMILY_ACCOUNTS,
    describeSectorAccount('Sector portfolio', MARKETS.slice(0, 8)),
    describeSectorAccount('Overseas portfolio', MARKETS.slice(8, 13)),
    describeSectorAccount('Family trust', MARKETS.slice(13)),
  ],
};
