import { readImportFixture } from '../../csv/csvHelpers';
import { renderApp } from '../../support/renderApp';
import { findControl, press } from '../../support/userActions';

export async function openImportScreen(options = {}) {
  const app = await renderApp(options);
  await press('Settings');
  await press('Import from CSV');
  return app;
}

/** Opens the preview of `content`, or of the fixture named `fileName`. */
export async function openPreview(
  fileName: string,
  { content = readImportFixture(fileName), ...options } = {},
) {
  const app = await openImportScreen(options);
  app.services.files.queueFile(fileName, content);
  await press('Choose a CSV file');
  await findControl('Import');
  return app;
}
