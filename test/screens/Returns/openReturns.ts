import { screen, waitFor } from '@testing-library/react-native';
import referenceTables from '../../fixtures/household.json';
import { renderApp } from '../../support/renderApp';
import { findControl, press } from '../../support/userActions';

export const RETURNS_CARD =
  /^(Yearly return|Paid in|Net paid in|Changes and allocation),/;

/** Opens Returns from the Dashboard, by default for the reference household. */
export async function openReturns({ viewName = undefined, ...options } = {}) {
  const app = await renderApp({ tables: referenceTables, ...options });
  if (viewName) {
    const everythingCard = await findControl(RETURNS_CARD);
    await press(viewName);
    await waitFor(() => expect(everythingCard).not.toBeVisible());
  }
  await press(RETURNS_CARD);
  await screen.findByText(`Returns · ${viewName ?? 'Everything'}`);
  return app;
}

/** Returns what a screen reader says for each element that matches. */
export function listLabels(pattern: RegExp): string[] {
  return screen
    .queryAllByLabelText(pattern)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

/** Lists the explained figures as `Title, figure`, without the explanations. */
export function listFigures(): string[] {
  return listLabels(/^[^.]+, ([+−]?\$[\d,.]+|[+−]?[\d.]+%|—|••••)\. /).map(
    label => label.split('. ')[0],
  );
}
