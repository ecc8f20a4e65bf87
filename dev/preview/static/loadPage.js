/* eslint-env browser */

// A wide window shows this page again in a phone-sized iframe, so that the app
// measures a phone's window. Any other window runs the app itself.

const FRAME_INSETS = '47,34';

const wideWindowQuery = matchMedia('(min-width: 800px)');
const isTopWindow = window === window.top;

function showLayout(templateId) {
  document.body.append(document.getElementById(templateId).content);
}

function loadFrame() {
  showLayout('frame-layout');
  const url = new URL(location.href);
  url.searchParams.set('insets', FRAME_INSETS);
  document.querySelector('iframe').src = url.href;
}

function loadApp() {
  showLayout('app-layout');
  const isProduction = new URLSearchParams(location.search).has('production');
  const script = document.createElement('script');
  // `lazy` lets Metro serve SQLite's worker as a bundle of its own.
  script.src = `/dev/index.bundle?platform=web&lazy=true&dev=${!isProduction}`;
  script.onerror = () => {
    document.getElementById('load-status').textContent =
      'The bundle could not be built. The terminal shows why.';
  };
  document.body.append(script);
}

if (isTopWindow && wideWindowQuery.matches) {
  loadFrame();
} else {
  loadApp();
}
if (isTopWindow) {
  wideWindowQuery.addEventListener('change', () => location.reload());
}
