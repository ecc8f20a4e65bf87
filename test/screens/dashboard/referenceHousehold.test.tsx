import { screen } from '@testing-library/react-native';
import { today, views } from '../../fixtures/household.expected.json';
import tables from '../../fixtures/household.json';
import { renderApp } from '../../support/renderApp';
import { press } from '../../support/userActions';

function formatNumber(number, options) {
  return new Intl.NumberFormat('en-US', options)
    .format(number)
    .replace('-', '−');
}

function formatMoney(amount, signDisplay = 'auto') {
  return formatNumber(amount, {
    style: 'currency',
    currency: 'USD',
    signDisplay,
  });
}

function formatRate(rate) {
  return formatNumber(rate, {
    style: 'percent',
    minimumFractionDigits: 1,
    signDisplay: 'always',
  });
}

function formatDate(date) {
  return new Date(date).toLocaleDateString('en-US', {
    month: 'short',
    day: 'numeric',
    timeZone: 'UTC',
  });
}

test.each(views)(
  'the page "$name" shows the expected figures',
  async expected => {
    const total = formatMoney(expected.total);
    const totalLabel = expected.accountSubtotals.Mortgage
      ? 'Net worth'
      : 'Total value';
    await renderApp({ tables, today });

    await press(expected.name);

    await screen.findByLabelText(`${totalLabel} ${total}`);
    for (const label of [
      `${formatMoney(expected.totalChange, 'always')} since ${formatDate(expected.previousDate)}`,
      `Gain, ${formatMoney(expected.gain, 'always')}, ${formatRate(expected.gainPercent / 100)}`,
      `Yearly return, ${formatRate(expected.periods.All.annualRate)}`,
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
    for (const [name, subtotal] of Object.entries(expected.accountSubtotals)) {
      expect(screen.getByLabelText(new RegExp(`^${name}, `))).toHaveTextContent(
        formatMoney(subtotal),
        { exact: false },
      );
    }
    for (const text of [
      `from ${formatMoney(expected.chart[0].total)} on`,
      `${total} today`,
      formatMoney(expected.chart.at(-1).totalExcludingGain),
    ]) {
      expect(screen.getByRole('img')).toHaveAccessibleName(text, {
        exact: false,
      });
    }
  },
);

test.each([
  ['A and joint', '27%'],
  ['College', '9%'],
  ['College', '$661.22 a month until Aug 2031'],
  ['Brokers and deposits', 'Reached'],
])('the goal of "%s" shows %s', async (viewName, expectedText) => {
  await renderApp({ tables, today });

  await press(viewName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a type heading shows the sum of its accounts', async () => {
  await renderApp({ tables, today });

  // 63,613.60 + 3,633.24
  expect(screen.getByText('$67,246.84')).toBeOnTheScreen();
});
