import fc from 'fast-check';
import { groupAccountsByType } from '../../../src/domain/figures/accountGroups';
import { calculateChartPoints } from '../../../src/domain/figures/chartPoints';
import {
  filterByOwner,
  filterByView,
  listHoldingFigures,
} from '../../../src/domain/figures/holdingFigures';
import {
  calculateSummary,
  calculateTotal,
} from '../../../src/domain/figures/summary';
import { EVERYTHING_FILTER } from '../../../src/domain/figures/viewFilter';
import { sumCents } from '../../../src/domain/numbers/money';
import { TODAY } from '../../support/factories';
import {
  householdArbitrary,
  viewFilterArbitrary,
} from '../../support/householdArbitrary';

test("the people's views plus the joint holdings add up to Everything", () => {
  fc.assert(
    fc.property(householdArbitrary, household => {
      const holdings = listHoldingFigures(household, TODAY);
      const personTotals = household.people.map(({ id }) =>
        calculateTotal(
          filterByView(holdings, {
            ...EVERYTHING_FILTER,
            personIds: [id],
            includeJoint: false,
          }),
        ),
      );
      const jointTotal = calculateTotal(filterByOwner(holdings, null));

      expect(sumCents(personTotals) + jointTotal).toBe(
        calculateTotal(holdings),
      );
    }),
  );
});

test('account and type subtotals add up to the total of any view', () => {
  fc.assert(
    fc.property(householdArbitrary, viewFilterArbitrary, (household, view) => {
      const holdings = filterByView(listHoldingFigures(household, TODAY), view);
      const groups = groupAccountsByType(household.accounts, holdings, view);
      const accounts = groups.flatMap(group => group.accounts);
      const total = calculateTotal(holdings);

      expect(sumCents(groups.map(group => group.total))).toBe(total);
      expect(sumCents(accounts.map(account => account.total))).toBe(total);
    }),
  );
});

test('a chart point equals the figures that the app showed on its date', () => {
  fc.assert(
    fc.property(householdArbitrary, fc.nat(), (household, pointIndex) => {
      const holdings = listHoldingFigures(household, TODAY);
      const points = calculateChartPoints(holdings, TODAY);
      fc.pre(points.length > 0);
      const { date, ...amounts } = points[pointIndex % points.length];

      const { total, gain } = calculateSummary(
        listHoldingFigures(household, date),
      );

      expect(amounts).toEqual({ total, totalExcludingGain: total - gain });
    }),
  );
});
