import { forEachInSlices } from '../../src/services/forEachInSlices';

afterEach(() => jest.restoreAllMocks());

test('reports progress and lets timers run between slow items', async () => {
  const events = [];
  let now = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  setTimeout(() => events.push('timer'), 0);

  await forEachInSlices(
    ['first', 'second'],
    item => {
      events.push(item);
      now += 100;
    },
    fraction => events.push(fraction),
  );

  expect(events).toEqual(['first', 0.5, 'timer', 'second', 1]);
});
