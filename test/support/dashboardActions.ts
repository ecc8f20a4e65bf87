import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { runAndSettle } from './userActions';

const PAGER_LAYOUT = { x: 0, y: 0, width: 390, height: 700 };

export function findSelectedTab(name: string) {
  return screen.findByRole('tab', { name, selected: true });
}

/** Flicks the pager most of a page to the left. */
export async function swipeLeft() {
  await runAndSettle(() =>
    fireEvent(screen.getByTestId('carousel-content-container'), 'layout', {
      nativeEvent: { layout: PAGER_LAYOUT },
    }),
  );
  await runAndSettle(() =>
    fireGestureHandler(getByGestureTestId('rnrc-gesture-handler'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX: -300 },
      { state: State.END, translationX: -300, velocityX: -1200 },
    ]),
  );
}
