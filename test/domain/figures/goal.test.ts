import { calculateGoal } from '../../../src/domain/figures/goal';

const TODAY = '2027-01-31';

function calculateGoalOf1000(total, targetDate = null) {
  return calculateGoal({ targetAmount: '1000.00', targetDate }, total, TODAY);
}

test('a view without a target has no goal', () => {
  const view = { targetAmount: null, targetDate: null };

  expect(calculateGoal(view, 500_00n, TODAY)).toBeNull();
});

test.each([
  [-500_00n, 0],
  [500_00n, 50],
  [999_99n, 99],
  [2500_00n, 100],
])('a total of %s cents is %i percent of 1,000', (total, percent) => {
  expect(calculateGoalOf1000(total).percent).toBe(percent);
});

test('a total equal to the target reaches it, with nothing left to pay', () => {
  expect(calculateGoalOf1000(1000_00n, '2028-01-31')).toMatchObject({
    isReached: true,
    remainingAmount: 0n,
    monthlyAmount: null,
  });
});

test.each([
  ['2027-01-31', 1000_00n],
  ['2027-02-27', 1000_00n],
  ['2027-04-29', 500_00n],
  ['2027-04-30', 333_34n],
])('1,000 by %s needs %s cents a month', (targetDate, monthlyAmount) => {
  expect(calculateGoalOf1000(0n, targetDate).monthlyAmount).toBe(monthlyAmount);
});

test('a passed date gives the remainder and no monthly amount', () => {
  expect(calculateGoalOf1000(400_00n, '2027-01-30')).toMatchObject({
    isOverdue: true,
    remainingAmount: 600_00n,
    monthlyAmount: null,
  });
});

test('a reached goal is never overdue', () => {
  expect(calculateGoalOf1000(1000_00n, '2020-01-01').isOverdue).toBe(false);
});
