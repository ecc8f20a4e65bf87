import { format } from 'node:util';
import fc from 'fast-check';
import { runTeardowns } from './teardown';

fc.configureGlobal({ seed: 20270111 });

const consoleErrors: string[] = [];

// A test that expects an error replaces this with `jest.spyOn`.
console.error = (...parameters) => {
  consoleErrors.push(new Error(format(...parameters)).stack);
};

afterEach(async () => {
  await runTeardowns();
  const [firstError] = consoleErrors.splice(0);
  if (firstError) {
    throw new Error(`Unexpected console.error: ${firstError}`);
  }
});
