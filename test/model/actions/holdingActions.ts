import {
  isAccountTypeAllowed,
  planAccountCreation,
  planAccountUpdate,
} from '../../../src/domain/accounts/planAccountSave';
import { planAccountDeletion } from '../../../src/domain/accounts/planAccountDeletion';
import {
  planAccountClosure,
  planHoldingClosure,
} from '../../../src/domain/holdings/planClosure';
import {
  planHoldingCreation,
  planHoldingDeletion,
  planHoldingEdit,
} from '../../../src/domain/holdings/planHolding';
import {
  getReopeningDefaults,
  planHoldingReopening,
} from '../../../src/domain/holdings/planReopening';
import { ACCOUNT_TYPES } from '../../../src/domain/household/entities';
import { toCents } from '../../../src/domain/numbers/money';
import { allowIf, type ModelActions } from './ModelAction';
import { pickOwnerId } from './peopleAndViewActions';

const MAX_ACCOUNT_COUNT = 5;
const MAX_HOLDING_COUNT = 8;

const listAccounts = ({ household }) => household.accounts;
const listHoldings = ({ household }) => household.holdings;

function generateAccountInput(random, types) {
  return {
    name: random.pickName(),
    type: random.pickItem(types),
    institution: random.pickItem([null, random.pickName()]),
    note: random.pickNote(),
  };
}

function generateHoldingDetails(random, household, account) {
  return {
    accountId: account.id,
    name: random.pickName(),
    symbol: random.pickItem([null, 'VT', 'vt']),
    ownerPersonId: pickOwnerId(random, household.people),
    isCashBalance: random.getBoolean(0.25),
  };
}

function generateMeasurement(random, hasUnits) {
  return hasUnits
    ? { priceOrValue: random.getPrice(), units: random.getUnits() }
    : { priceOrValue: random.getMoney(), units: null };
}

export const ACCOUNT_ACTIONS: ModelActions = {
  addAccount: {
    weight: 6,
    listTargets: ({ household }) =>
      allowIf(household.accounts.length < MAX_ACCOUNT_COUNT),
    perform(device, random) {
      const input = generateAccountInput(random, ACCOUNT_TYPES);
      return device.commit(planAccountCreation, input);
    },
  },

  editAccount: {
    weight: 2,
    listTargets: listAccounts,
    perform(device, random, account) {
      const types = ACCOUNT_TYPES.filter(type =>
        isAccountTypeAllowed(device.household, account, type),
      );
      return device.commit(planAccountUpdate, {
        accountId: account.id,
        ...generateAccountInput(random, types),
      });
    },
  },

  closeAccount: {
    weight: 0.5,
    listTargets: listAccounts,
    perform: (device, _, { id }) => device.commit(planAccountClosure, id),
  },

  deleteAccount: {
    weight: 1,
    listTargets: listAccounts,
    perform: (device, _, { id }) => device.commit(planAccountDeletion, id),
  },
};

export const HOLDING_ACTIONS: ModelActions = {
  addHolding: {
    weight: 8,
    listTargets: ({ household }) =>
      household.holdings.length < MAX_HOLDING_COUNT ? household.accounts : [],
    perform: (device, random, account) =>
      device.commit(planHoldingCreation, {
        ...generateHoldingDetails(random, device.household, account),
        ...generateMeasurement(random, random.getBoolean()),
        initialContribution: random.getOptional(toCents(random.getMoney())),
      }),
  },

  editOrMoveHolding: {
    weight: 3,
    listTargets: listHoldings,
    perform(device, random, { id }) {
      const account = random.pickItem(device.household.accounts);
      const details = generateHoldingDetails(random, device.household, account);
      return device.commit(household =>
        planHoldingEdit(household, id, details),
      );
    },
  },

  closeHolding: {
    weight: 3,
    listTargets: listHoldings,
    perform: (device, random, { id }) =>
      device.commit(planHoldingClosure, {
        holdingId: id,
        date: random.getRecordDate(device.today),
        proceeds: random.getOptional(toCents(random.getMoney())),
      }),
  },

  reopenHolding: {
    weight: 3,
    listTargets: ({ household }) =>
      household.holdings.filter(({ archived }) => archived),
    perform: (device, random, { id, mode }) =>
      device.commit(planHoldingReopening, {
        ...getReopeningDefaults(device.household, id),
        ...random.getOptional(generateMeasurement(random, mode === 'units')),
      }),
  },

  deleteHolding: {
    weight: 1.5,
    listTargets: listHoldings,
    perform: (device, _, { id }) => device.commit(planHoldingDeletion, id),
  },
};
