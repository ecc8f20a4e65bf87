import { screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Circle } from 'react-native-svg';
import {
  PLOT_HEIGHT,
  PLOT_INSETS,
} from '../../../src/components/HistoryChartCard/styles';
import { TODAY } from '../../support/factories';
import { createHoldingTables } from '../../support/holdingFixtures';
import { renderApp } from '../../support/renderApp';
import { press, runAndSettle } from '../../support/userActions';

const valuations = {
  '2025-01-31': '1000',
  '2026-06-30': '1500',
  '2026-12-31': '2000',
};

function renderChart(holdingOptions = {}, preferences = {}) {
  const tables = createHoldingTables({ valuations, ...holdingOptions });
  return renderApp({ tables, preferences });
}

/** `fireGestureHandler` always ends the gesture, which clears the selection. */
function holdAt(x: number) {
  return runAndSettle(() =>
    getByGestureTestId('chart-scrub').handlers.onStart({ x }),
  );
}

test('speaks the trend, both ends and the dashed line', async () => {
  await renderChart();

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Value over time. Up from $1,000.00 on Jan 31, 2025. $2,000.00 today. Paid in $1,000.00.',
  );
});

test('a chosen range shortens the chart and survives a restart', async () => {
  const app = await renderChart();

  await press('6 months');
  await app.restart();

  expect(screen.getByRole('img')).toHaveAccessibleName(
    /from \$1,500.00 on Jul 31, 2026/,
  );
});

test('one point has an explanation and no ranges', async () => {
  await renderChart({ valuations: { [TODAY]: '250' } });

  expect(screen.getByText(/^The line starts here/)).toBeOnTheScreen();
  expect(screen.queryAllByRole('radio')).toEqual([]);
});

test('a cash balance has no dashed line', async () => {
  await renderChart({ holding: { isCashBalance: true } });

  expect(screen.getByRole('img')).toHaveAccessibleName(/\$2,000.00 today\.$/);
});

test('touch and hold shows the figures of the nearest point', async () => {
  await renderChart();

  await holdAt(0);

  expect(screen.getByText('Jan 31, 2025')).toBeOnTheScreen();
  expect(screen.getByText('Paid in $1,000.00')).toBeOnTheScreen();
});

test('chart-kit draws the plot where the axis labels expect it', async () => {
  await renderChart();

  // The first point has the earliest date and the value of the lowest tick.
  await holdAt(0);

  expect(screen.UNSAFE_getAllByType(Circle)[0].props).toMatchObject({
    cx: PLOT_INSETS.left,
    cy: PLOT_INSETS.top + PLOT_HEIGHT,
  });
});

test('hidden amounts leave the axis, the readout and the summary', async () => {
  await renderChart({}, { areAmountsHidden: true });

  await holdAt(0);

  expect(screen.queryAllByText(/\$|\dK/)).toEqual([]);
  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Value over time. Up since Jan 31, 2025.',
  );
});
