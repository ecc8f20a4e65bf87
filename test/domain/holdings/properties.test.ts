import fc from 'fast-check';
import { addDays } from '../../../src/domain/dates/calendarDate';
import { planCashFlowDeletion } from '../../../src/domain/holdings/planCashFlow';
import { planHoldingClosure } from '../../../src/domain/holdings/planClosure';
import { planHoldingDeletion } from '../../../src/domain/holdings/planHolding';
import {
  getReopeningDefaults,
  planHoldingReopening,
} from '../../../src/domain/holdings/planReopening';
import { planValuationDeletion } from '../../../src/domain/holdings/planValuationDeletion';
import { planValueUpdate } from '../../../src/domain/holdings/planValueUpdate';
import { isRefusal } from '../../../src/domain/holdings/refusal';
import { applyChangeSet } from '../../../src/domain/household/applyChangeSet';
import { invertChangeSet } from '../../../src/domain/household/invertChangeSet';
import { ExactDecimal } from '../../../src/domain/numbers/money';
import { TODAY } from '../../support/factories';
import { HOLDING_ID } from '../../support/holdingFixtures';
import { applyPlan, createHousehold, getFigures, getRecords } from './support';

function generateDecimal(places) {
  return fc
    .integer({ min: 0, max: 2_000_000_000 })
    .map(digits => new ExactDecimal(digits).dividedBy(10 ** places).toFixed());
}

const unitsArbitrary = generateDecimal(6);
const priceArbitrary = generateDecimal(5);

/** A units holding with up to eight trades, the latest today or yesterday. */
const householdArbitrary = fc
  .tuple(
    fc.array(fc.tuple(unitsArbitrary, priceArbitrary), {
      minLength: 2,
      maxLength: 9,
    }),
    fc.constantFrom(0, 1),
  )
  .map(([[first, ...trades], ageInDays]) => {
    const getDate = index =>
      addDays(TODAY, (index - trades.length) * 30 - ageInDays);
    return trades.reduce(
      (household, [units, priceOrValue], index) =>
        applyPlan(planValueUpdate, household, {
          date: getDate(index + 1),
          units,
          priceOrValue,
        }),
      createHousehold({ valuations: { [getDate(0)]: first } }),
    );
  });

function applyAndUndo(household, changes) {
  return applyChangeSet(
    applyChangeSet(household, changes),
    invertChangeSet(household, changes),
  );
}

test('a trade at the current price never changes the gain', () => {
  fc.assert(
    fc.property(householdArbitrary, unitsArbitrary, (household, units) => {
      const priceOrValue = getRecords(household).valuations.at(-1).price;

      const traded = applyPlan(planValueUpdate, household, {
        units,
        priceOrValue,
      });

      expect(getFigures(traded).gain).toBe(getFigures(household).gain);
    }),
  );
});

test('earlier history never changes the value or the gain by default', () => {
  fc.assert(
    fc.property(
      householdArbitrary,
      unitsArbitrary,
      priceArbitrary,
      (household, units, priceOrValue) => {
        const extended = applyPlan(planValueUpdate, household, {
          date: '2020-01-01',
          units,
          priceOrValue,
        });

        expect(getFigures(extended)).toEqual(getFigures(household));
      },
    ),
  );
});

test('closing and reopening with the defaults restores the value and the gain', () => {
  fc.assert(
    fc.property(householdArbitrary, household => {
      fc.pre(getFigures(household).value !== '0.00');
      const closed = applyPlan(planHoldingClosure, household);

      const reopened = applyPlan(
        planHoldingReopening,
        closed,
        getReopeningDefaults(closed, HOLDING_ID),
      );

      expect(getFigures(reopened)).toEqual(getFigures(household));
    }),
  );
});

test('undoing the deletion of a valuation restores the same rows', () => {
  fc.assert(
    fc.property(
      householdArbitrary,
      fc.nat(),
      fc.boolean(),
      fc.boolean(),
      (household, index, deletesCashFlows, updatesLaterUnits) => {
        const { valuations } = getRecords(household);
        const valuation = valuations[index % valuations.length];
        const result = planValuationDeletion(household, {
          valuation,
          deletesCashFlows,
          updatesLaterUnits,
        });
        fc.pre(!isRefusal(result));

        expect(applyAndUndo(household, result)).toEqual(household);
      },
    ),
  );
});

test('undoing the deletion of a cash flow restores the same rows', () => {
  fc.assert(
    fc.property(householdArbitrary, fc.nat(), (household, index) => {
      const { cashFlows } = getRecords(household);
      const changes = planCashFlowDeletion(
        household,
        cashFlows[index % cashFlows.length],
      );

      expect(applyAndUndo(household, changes)).toEqual(household);
    }),
  );
});

test('undoing the deletion of a holding restores the same rows', () => {
  fc.assert(
    fc.property(householdArbitrary, household => {
      const changes = planHoldingDeletion(household, HOLDING_ID);

      expect(applyAndUndo(household, changes)).toEqual(household);
    }),
  );
});
