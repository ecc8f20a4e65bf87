// Builds both release bundles to Hermes bytecode with the commands that Gradle
// and Xcode run, then checks their contents and their size.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { PROJECT_ROOT, runPackageScript } from './runPackageScript.mjs';

const MAX_BYTECODE_BYTE_COUNT = 7_000_000;
const ENTRY_MODULE = '/index.ts';
const TOOLING_MODULE =
  /^\/(dev|test|scripts)\/|\/node_modules\/(react-native-web|react-dom|@noble|node-sqlite3-wasm)\//;

const HERMES_COMPILER_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Returns the bundled modules' paths, which start at the project root. */
async function buildBundle(platform, bundlePath) {
  const sourceMapPath = `${bundlePath}.map`;
  await runPackageScript('expo/bin/cli', [
    'export:embed',
    ...['--platform', platform],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    ...['--entry-file', join(PROJECT_ROOT, ENTRY_MODULE)],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', sourceMapPath],
  ]);
  return JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources;
}

/** Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    join(
      PROJECT_ROOT,
      'node_modules/hermes-compiler/hermesc',
      HERMES_COMPILER_BY_HOST[process.platform],
    ),
    [
      '-w',
      '-O',
      '-output-source-map',
      '-emit-binary',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    { stdio: 'inherit' },
  );
  return statSync(bytecodePath).size;
}

function findProblems(modulePaths, byteCount) {
  const problems = modulePaths
    .filter(path => TOOLING_MODULE.test(path))
    .map(path => `the bundle contains the development module ${path}`);
  // TOOLING_MODULE would match nothing if the paths had another form.
  if (!modulePaths.includes(ENTRY_MODULE)) {
    problems.push(`the source map does not list ${ENTRY_MODULE}`);
  }
  if (byteCount >= MAX_BYTECODE_BYTE_COUNT) {
    problems.push(
      `expected under ${MAX_BYTECODE_BYTE_COUNT} bytes of bytecode, received ${byteCount}`,
    );
  }
  return problems;
}

const outputDirectory = join(PROJECT_ROOT, 'build/bundles');
rmSync(outputDirectory, { recursive: true, force: true });
mkdirSync(outputDirectory, { recursive: true });

for (const platform of ['android', 'ios']) {
  const bundlePath = join(outputDirectory, `${platform}.js`);
  const modulePaths = await buildBundle(platform, bundlePath);
  const byteCount = compileBytecode(bundlePath);
  const megabytes = (byteCount / 1_000_000).toFixed(2);
  console.log(
    `${platform}: ${megabytes} MB of bytecode, ${modulePaths.length} modules`,
  );
  for (const problem of findProblems(modulePaths, byteCount)) {
    console.error(`${platform}: ${problem}`);
    process.exitCode = 1;
  }
}
