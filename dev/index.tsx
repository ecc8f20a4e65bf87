import 'expo';
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { acquireTabLock } from './preview/acquireTabLock';
import { ignoreClicksAfterDrags } from './preview/ignoreClicksAfterDrags';
import { PageNotice } from './preview/PageNotice';
import { Panel } from './preview/panel/Panel';
import { SafeArea } from './preview/SafeArea';
import { startDevice } from './preview/startDevice';

const root = createRoot(document.getElementById('root') as HTMLElement);

function showNotice(title: string, message: string) {
  root.render(<PageNotice title={title} message={message} />);
}

async function startPreview() {
  if (!window.isSecureContext) {
    throw new Error('The browser allows its database only on localhost.');
  }
  await acquireTabLock(() =>
    showNotice(
      'Kinworth is open in another tab',
      'Only one tab can use the database. Close the other tab to continue here.',
    ),
  );
  const [services] = await Promise.all([
    startDevice(),
    // Text is measured on first layout, so the fonts must be there by then.
    ...Array.from(document.fonts, font => font.load()),
  ]);
  root.render(
    <>
      <SafeArea>
        <App services={services} />
      </SafeArea>
      <Panel services={services} />
    </>,
  );
}

ignoreClicksAfterDrags();
startPreview().catch((error: Error) =>
  showNotice('The preview could not start', error.message),
);
