import {
  MAX_NOTE_LENGTH,
  MAX_PERSON_NAME_LENGTH,
  MAX_TEXT_LENGTH,
  MAX_VIEW_NAME_LENGTH,
} from '../../src/domain/limits';
import {
  describeAsset,
  describeCash,
  describeFund,
  describeLoan,
  type HouseholdBlueprint,
} from './blueprint';

const FILLER = ' of the Wolfeschlegelsteinhausen-Bergerdorff family worldwide';

function padText(text: string, length = MAX_TEXT_LENGTH): string {
  return `${text.padEnd(length - 1, FILLER)}s`;
}

/** Every text at its longest, and a total of about 10 billion. */
export const EXTREME_BLUEPRINT: HouseholdBlueprint = {
  yearCount: 3,
  people: [
    { name: padText('Maximiliane', MAX_PERSON_NAME_LENGTH), color: '#B9B3FA' },
    { name: padText('Bartholomew', MAX_PERSON_NAME_LENGTH), color: '#72E1F5' },
  ],
  accounts: [
    {
      name: padText('Brokerage'),
      type: 'broker',
      institution: padText('Private bank'),
      note: padText('Managed on behalf', MAX_NOTE_LENGTH),
      holdings: [
        describeFund(padText('Equity fund'), padText('EQUITY'), 4.2e9, {
          owner: 0,
          contribution: 2e7,
        }),
        describeFund(padText('Venture fund'), 'VENTURE', 3.1e9, {
          owner: 1,
          rate: -0.3,
        }),
        describeFund(padText('Sold shares'), 'SOLD', 1.4e9, { closesAt: 0.5 }),
      ],
    },
    {
      name: padText('Current account'),
      type: 'bank',
      holdings: [describeCash(padText('Cash'), 1.2e9)],
    },
    {
      name: padText('Pension'),
      type: 'pension',
      holdings: [
        describeAsset(padText('Pension plan'), 3.3e9, {
          owner: 0,
          contribution: 1e7,
          monthsSinceUpdate: 14,
        }),
      ],
    },
    {
      name: padText('Mortgage'),
      type: 'loan',
      holdings: [describeLoan(padText('Estate loan'), 2.1e9)],
    },
  ],
  views: [
    {
      name: padText('Goal', MAX_VIEW_NAME_LENGTH),
      people: [0],
      targetAmount: '99999999999.99',
      monthsToTarget: 2,
    },
    { name: padText('Debts', MAX_VIEW_NAME_LENGTH), accountTypes: ['loan'] },
  ],
};
