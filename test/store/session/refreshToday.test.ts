import { selectToday } from '../../../src/store/selectors';
import { watchToday } from '../../../src/store/session/refreshToday';
import { createTestStore } from '../../support/createTestStore';

afterEach(() => jest.useRealTimers());

async function startWatching() {
  const { store, services } = await createTestStore();
  jest.useFakeTimers();
  services.clock.setNow(new Date(2027, 0, 11, 23, 59));
  store.dispatch(watchToday());
  return { store, services };
}

test('today changes at midnight', async () => {
  const { store } = await startWatching();

  jest.advanceTimersByTime(60_000);

  expect(selectToday(store.getState())).toBe('2027-01-12');
});

test('today is read again on return to the foreground', async () => {
  const { store, services } = await startWatching();
  services.lifecycle.setActivity('background');
  services.clock.setToday('2027-01-20');

  services.lifecycle.setActivity('active');

  expect(selectToday(store.getState())).toBe('2027-01-20');
});
