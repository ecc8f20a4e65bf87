const teardowns: (() => unknown)[] = [];

/** Registers a function to run after the current test. */
export function addTeardown(teardown: () => unknown) {
  teardowns.push(teardown);
}

/** Runs the registered functions, last one first. */
export async function runTeardowns() {
  for (const teardown of teardowns.splice(0).reverse()) {
    await teardown();
  }
}
