import {
  describeAsset,
  describeCash,
  describeFund,
  describeLoan,
  type AccountBlueprint,
} from './blueprint';

export const MAYA = 0;
export const DANIEL = 1;
export const LEO = 2;

const BONDS = { rate: 0.025, volatility: 0.04 };
const SHARES = { rate: 0.08, volatility: 0.24 };
const PENSION = { rate: 0.055, volatility: 0.09 };

const payIn = (contribution: number, owner?: number) => ({
  contribution,
  owner,
});

/** 40 holdings. The institutions, funds and companies are invented. */
export const FAMILY_ACCOUNTS: readonly AccountBlueprint[] = [
  {
    name: 'Family brokerage',
    type: 'broker',
    institution: 'Harbor Securities',
    note: 'Savings plans run on the last day of the month.',
    holdings: [
      describeFund('World equity fund', 'WRLD', 9000, payIn(150)),
      describeFund('US total market', 'USTM', 5000, payIn(80, MAYA)),
      describeFund('European index', 'EURX', 2500, payIn(40, DANIEL)),
      describeFund('Emerging markets', 'EMKT', 1500, {
        ...payIn(25),
        rate: -0.02,
      }),
      describeFund('Small companies', 'SMCO', 1200, payIn(25, MAYA)),
      describeFund('Global bonds', 'GBND', 4000, { ...BONDS, ...payIn(50) }),
      describeFund('Property shares', 'PROP', 1500, payIn(20)),
      describeFund('Clean energy', 'CLEN', 1000, {
        ...payIn(20, DANIEL),
        startsAt: 0.4,
      }),
      describeFund('Managed growth fund', 'MGRO', 3000, { closesAt: 0.4 }),
      describeCash('Uninvested cash', 600),
    ],
  },
  {
    name: 'Share account',
    type: 'broker',
    institution: 'Tradewell',
    holdings: [
      describeFund('Alder Robotics', 'ALDR', 900, {
        ...SHARES,
        ...payIn(15, DANIEL),
      }),
      describeFund('Brightwater Utilities', 'BWU', 1100, payIn(15, DANIEL)),
      describeFund('Cedar Health', 'CDRH', 800, {
        ...SHARES,
        ...payIn(10, DANIEL),
      }),
      describeFund('Foxglove Foods', 'FOXG', 700, payIn(10, DANIEL)),
      describeFund('Granite Rail', 'GRNR', 1000, payIn(10, DANIEL)),
      describeFund('Juniper Media', 'JNPM', 1400, {
        rate: -0.09,
        owner: DANIEL,
        closesAt: 0.7,
      }),
      describeFund('Employee shares', 'LUMA', 600, {
        ...SHARES,
        ...payIn(40, MAYA),
      }),
    ],
  },
  {
    name: 'College fund',
    type: 'broker',
    institution: 'Harbor Securities',
    holdings: [
      describeFund('Growth portfolio', 'GRWP', 2000, payIn(100, LEO)),
      describeFund('Dividend fund', 'DIVF', 500, payIn(25, LEO)),
      describeFund('Short-term bonds', 'STBD', 800, {
        ...BONDS,
        ...payIn(25, LEO),
      }),
    ],
  },
  {
    name: 'Everyday account',
    type: 'bank',
    institution: 'Lakeside Bank',
    holdings: [
      describeCash('Joint checking', 3400),
      describeCash('Maya’s checking', 1300, { owner: MAYA }),
      describeCash('Daniel’s checking', 1100, { owner: DANIEL }),
    ],
  },
  {
    name: 'Savings',
    type: 'bank',
    institution: 'Lakeside Bank',
    holdings: [
      describeCash('Emergency fund', 11000),
      describeCash('Holiday savings', 1800),
      describeCash('Pocket money', 150, { owner: LEO, rate: 0.15 }),
    ],
  },
  {
    name: 'Workplace pension',
    type: 'pension',
    institution: 'Meridian Retirement',
    holdings: [
      describeAsset('Target 2050 plan', 21000, {
        ...PENSION,
        ...payIn(320, MAYA),
      }),
      describeAsset('Employer match', 6000, {
        ...PENSION,
        ...payIn(110, MAYA),
      }),
      describeAsset('Balanced plan', 17000, {
        ...PENSION,
        ...payIn(280, DANIEL),
      }),
    ],
  },
  {
    name: 'Personal pension',
    type: 'pension',
    institution: 'Oakfield Life',
    holdings: [
      describeAsset('Retirement savings plan', 9000, {
        ...PENSION,
        ...payIn(90, DANIEL),
        monthsSinceUpdate: 5,
      }),
      describeFund('Retirement index fund', 'RIDX', 4000, payIn(60, MAYA)),
    ],
  },
  {
    name: 'Fixed deposits',
    type: 'deposit',
    institution: 'Lakeside Bank',
    holdings: [
      describeAsset('Fixed-rate deposit', 10000, { rate: 0.02, closesAt: 0.5 }),
      describeAsset('Long-term deposit', 11000, { rate: 0.035, startsAt: 0.5 }),
      describeAsset('Savings bonds', 1500, payIn(25, LEO)),
    ],
  },
  {
    name: 'Home',
    type: 'property',
    holdings: [
      describeAsset('Maple Street house', 310000, { volatility: 0.012 }),
      describeAsset('Garage', 12000, { rate: 0.02, monthsSinceUpdate: 7 }),
    ],
  },
  {
    name: 'Mortgage',
    type: 'loan',
    institution: 'Lakeside Bank',
    holdings: [
      describeLoan('Home loan', 248000),
      describeLoan('Renovation loan', 18000, { startsAt: 0.6 }),
    ],
  },
  {
    name: 'Valuables',
    type: 'other',
    holdings: [
      describeFund('Gold coins', 'GOLD', 2200, { rate: 0.05, owner: MAYA }),
      describeAsset('Cello', 5500, { rate: 0.015, owner: MAYA }),
    ],
  },
];
