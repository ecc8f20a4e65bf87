import type { FullConfig } from '@playwright/test';

/** Has Metro build the bundle, so that no test's timeout includes that time. */
export default async function buildBundle({ projects }: FullConfig) {
  const response = await fetch(
    `${projects[0].use.baseURL}/dev/index.bundle?platform=web&lazy=true&dev=true`,
  );
  const body = await response.text();
  if (!response.ok) {
    throw new Error(
      `Metro returned ${response.status}: ${body.slice(0, 2000)}`,
    );
  }
}
