import { format } from 'node:util';
import fc from 'fast-check';
import { runTeardowns } from './teardown';

fc.configureGlobal({ seed: 20270111 });

const consoleErrors: string[] = [];

// A test that expects an error replaces this with `jest.spyOn`.
console.error = (...parameters) => {
  consoleErrors.push(new Error(format(...parameters)).stack);
};

// react-native-modal causes this warning in every test file that opens a sheet.
const printWarning = console.warn;
console.warn = (...parameters) => {
  if (
    !format(...parameters).startsWith('InteractionManager has been deprecated')
  ) {
    printWarning(...parameters);
  }
};

afterEach(async () => {
  await runTeardowns();
  const [firstError] = consoleErrors.splice(0);
  if (firstError) {
    throw new Error(`Unexpected console.error: ${firstError}`);
  }
});
