/** @jest-environment ./test/support/TimeZoneEnvironment.js */
import { exportCsv, importCsv } from './csvHelpers';

test.each([
  'Australia/Sydney',
  'America/Los_Angeles',
  'Pacific/Pago_Pago',
  'Pacific/Kiritimati',
  'America/Santiago',
])('dates survive import and export in %s', async timeZone => {
  globalThis.setTimeZone(timeZone);

  // Santiago skips midnight on 6 September 2026.
  const { household } = await importCsv(
    'Date,Fund\n1 March 2026,1\n2026-09-06,2',
  );

  const content = await exportCsv(household);
  expect(content).toContain('value,2026-03-01,');
  expect(content).toContain('value,2026-09-06,');
});
