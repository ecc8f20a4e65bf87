import {
  planCashFlowCreation,
  planCashFlowDeletion,
  planCashFlowEdit,
} from '../../../src/domain/holdings/planCashFlow';
import { planValuationDeletion } from '../../../src/domain/holdings/planValuationDeletion';
import { planValuationEdit } from '../../../src/domain/holdings/planValuationEdit';
import { planValueUpdate } from '../../../src/domain/holdings/planValueUpdate';
import { getHistory } from '../../../src/domain/household/household';
import { toCents } from '../../../src/domain/numbers/money';
import {
  bulkDateChanged,
  bulkUpdateReset,
  draftsChanged,
} from '../../../src/store/bulkUpdate/bulkUpdateSlice';
import {
  enterPriceOrValue,
  saveBulkUpdate,
} from '../../../src/store/bulkUpdate/bulkUpdateThunks';
import { selectOpenHoldingItems } from '../../../src/store/figures/selectOpenHoldingItems';
import { addDays } from '../naive/arithmetic';
import { allowIf, type ModelActions } from './ModelAction';

const listHoldings = ({ household }) => household.holdings;
const listValuations = ({ content }) => content.tables.valuations;
const listCashFlows = ({ content }) => content.tables.cashFlows;

function generateDate({ household, today }, random, holdingId) {
  const { valuations, cashFlows } = getHistory(household, holdingId);
  const usedDates = [...valuations, ...cashFlows].map(({ date }) => date);
  return random.getRecordDate(today, usedDates);
}

function generatePriceOrValue(random, { mode }) {
  return mode === 'units' ? random.getPrice() : random.getMoney();
}

function generateValueUpdate(device, random, holding) {
  return {
    holdingId: holding.id,
    date: generateDate(device, random, holding.id),
    priceOrValue: generatePriceOrValue(random, holding),
  };
}

function fillBulkRow(device, random, items, holding) {
  const localize = number =>
    number.replace('.', device.services.region.decimalSeparator);
  const getOptionalText = number => random.getOptional(localize(number)) ?? '';
  const text = localize(generatePriceOrValue(random, holding));
  device.dispatch(enterPriceOrValue(items, holding, text));
  const patch = {
    units: getOptionalText(random.getUnits()),
    tradeAmount: getOptionalText(random.getMoney()),
    totalPaidIn: getOptionalText(random.getMoney()),
    cashFlowAmount: getOptionalText(random.getMoney()),
    isUnchanged: random.getBoolean(0.1),
    isWithdrawal: random.getBoolean(0.3),
    updatesLaterUnits: random.getOptionalBoolean() ?? null,
  };
  device.dispatch(draftsChanged({ holdingIds: [holding.id], patch }));
}

export const RECORD_ACTIONS: ModelActions = {
  updateValue: {
    weight: 12,
    listTargets: listHoldings,
    perform: (device, random, holding) =>
      device.commit(
        planValueUpdate,
        generateValueUpdate(device, random, holding),
      ),
  },

  tradeUnits: {
    weight: 6,
    listTargets: device =>
      listHoldings(device).filter(({ mode }) => mode === 'units'),
    perform: (device, random, holding) =>
      device.commit(planValueUpdate, {
        ...generateValueUpdate(device, random, holding),
        units: random.getUnits(),
        cashFlowAmount: random.getOptional(random.getSignedCents()),
        updatesLaterUnits: random.getOptionalBoolean(),
      }),
  },

  addEarlierHistory: {
    weight: 3,
    listTargets: listHoldings,
    perform(device, random, holding) {
      const [first] = getHistory(device.household, holding.id).valuations;
      return device.commit(planValueUpdate, {
        ...generateValueUpdate(device, random, holding),
        date: addDays(first.date, -random.getInteger(1, 400)),
        totalPaidIn: random.pickItem([
          undefined,
          'allGrowth',
          toCents(random.getMoney()),
        ]),
      });
    },
  },

  editValuation: {
    weight: 5,
    listTargets: listValuations,
    perform: (device, random, valuation) =>
      device.commit(planValuationEdit, {
        valuation,
        date:
          random.getOptional(
            generateDate(device, random, valuation.holdingId),
          ) ?? valuation.date,
        priceOrValue: valuation.units ? random.getPrice() : random.getMoney(),
        units: random.getOptional(random.getUnits()),
        updatesLaterUnits: random.getOptionalBoolean(),
        correctsInitialContribution: random.getOptionalBoolean(),
      }),
  },

  deleteValuation: {
    weight: 5,
    listTargets: listValuations,
    perform: (device, random, valuation) =>
      device.commit(planValuationDeletion, {
        valuation,
        deletesCashFlows: random.getOptionalBoolean(),
        updatesLaterUnits: random.getOptionalBoolean(),
      }),
  },

  addCashFlow: {
    weight: 8,
    listTargets: listHoldings,
    perform(device, random, { id, mode }) {
      const trade = { unitCount: random.getUnits(), price: random.getPrice() };
      return device.commit(planCashFlowCreation, {
        holdingId: id,
        date: generateDate(device, random, id),
        amount: random.getSignedCents(),
        note: random.pickNote(),
        ...(mode === 'units'
          ? { trade: random.getOptional(trade, 0.7) }
          : { changesValue: random.getBoolean(0.7) }),
      });
    },
  },

  editCashFlow: {
    weight: 3,
    listTargets: listCashFlows,
    perform: (device, random, cashFlow) =>
      device.commit(planCashFlowEdit, {
        cashFlow,
        date: generateDate(device, random, cashFlow.holdingId),
        amount: random.getSignedCents(),
        note: random.pickNote(),
      }),
  },

  deleteCashFlow: {
    weight: 3,
    listTargets: listCashFlows,
    perform: (device, _, cashFlow) =>
      device.commit(planCashFlowDeletion, cashFlow),
  },

  updateValuesInBulk: {
    weight: 3,
    listTargets: device =>
      allowIf(listHoldings(device).some(({ archived }) => !archived)),
    async perform(device, random) {
      const items = selectOpenHoldingItems(device.state, {});
      device.dispatch(bulkDateChanged(random.getRecordDate(device.today)));
      for (const { figures } of random.pickSubset(items, 0.6)) {
        fillBulkRow(device, random, items, figures.holding);
      }
      const outcome = await device.save(saveBulkUpdate(items));
      const { isSaveRefused } = device.state.bulkUpdate;
      device.dispatch(bulkUpdateReset());
      return isSaveRefused ? 'refused' : outcome;
    },
  },
};
