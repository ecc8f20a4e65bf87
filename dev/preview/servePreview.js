const fs = require('node:fs');
const path = require('node:path');

const ROOT = path.join(__dirname, '../..');

const ASSET_DIRECTORIES = [
  path.join(__dirname, 'static'),
  path.join(ROOT, 'assets'),
  path.join(ROOT, 'assets/fonts'),
  path.join(ROOT, 'node_modules/@react-native-vector-icons/fontawesome6/fonts'),
];

const CONTENT_TYPES = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript',
  '.svg': 'image/svg+xml',
  '.ttf': 'font/ttf',
};

function findFile(url) {
  const [pathname] = url.split('?');
  if (/^\/preview\/?$/.test(pathname)) {
    return path.join(ROOT, 'dev/index.html');
  }
  // Expo answers an unknown path with the phone app's manifest, and warns.
  if (pathname === '/favicon.ico') {
    return path.join(ROOT, 'assets/logo.svg');
  }
  const fileName = /^\/preview\/([\w-]+\.\w+)$/.exec(pathname)?.[1];
  return (
    fileName &&
    ASSET_DIRECTORIES.map(directory => path.join(directory, fileName)).find(
      filePath => fs.existsSync(filePath),
    )
  );
}

/** Middleware that serves the preview's page and its static files. */
function servePreview(request, response, next) {
  const filePath = findFile(request.url);
  const contentType = filePath && CONTENT_TYPES[path.extname(filePath)];
  if (!contentType) {
    next();
    return;
  }
  response.setHeader('Content-Type', contentType);
  response.end(fs.readFileSync(filePath));
}

module.exports = { servePreview };
