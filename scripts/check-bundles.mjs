// Builds the release bundle of each platform with Metro and hermesc, then checks
// its contents and size. Needs neither the Android SDK nor Xcode.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const MEGABYTE = 1_000_000;
const MAX_BYTECODE_BYTES = 7.5 * MEGABYTE;
const MAX_ASSET_BYTES = 8 * MEGABYTE;
const NATIVELY_LINKED_ASSETS = ['assets/fonts', 'assets/audio'];
const FORBIDDEN_DIRECTORIES = [
  'dev',
  'e2e',
  'node_modules/react-dom',
  'node_modules/react-native-web',
];
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function buildBundle(platform, bundlePath, assetDirectory) {
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      ...['--platform', platform, '--entry-file', 'index.js'],
      ...['--dev', 'false', '--minify', 'false'],
      ...['--bundle-output', bundlePath, '--assets-dest', assetDirectory],
      ...['--sourcemap-output', `${bundlePath}.map`],
    ],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { API_URL: 'https://api.example.org', ...process.env },
    },
  );
}

/** Compiles with the flags of React Native's own release builds. */
function compileBytecode(bundlePath, bytecodePath) {
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    [
      ...['-w', '-emit-binary', '-O', '-output-source-map'],
      ...['-out', bytecodePath, bundlePath],
    ],
    { stdio: 'inherit' },
  );
}

function findForbiddenSources(bundlePath) {
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources.filter(source =>
    FORBIDDEN_DIRECTORIES.some(directory =>
      path.resolve(source).startsWith(path.resolve(directory) + path.sep),
    ),
  );
}

function measureDirectories(directories) {
  return directories
    .flatMap(directory =>
      fs
        .readdirSync(directory, { recursive: true })
        .map(name => fs.statSync(path.join(directory, name))),
    )
    .filter(stats => stats.isFile())
    .reduce((total, stats) => total + stats.size, 0);
}

function reportFailure(message) {
  console.error(message);
  process.exitCode = 1;
}

function checkSize(label, byteCount, maxByteCount) {
  const summary = `${label}: ${(byteCount / MEGABYTE).toFixed(2)} MB of ${maxByteCount / MEGABYTE} MB`;
  if (byteCount > maxByteCount) {
    reportFailure(`${summary} exceeds the limit`);
  } else {
    console.log(summary);
  }
}

for (const platform of ['android', 'ios']) {
  const outputDirectory = `build/bundles/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  const bytecodePath = `${outputDirectory}/index.hbc`;
  const assetDirectory = `${outputDirectory}/assets`;
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(assetDirectory, { recursive: true });

  buildBundle(platform, bundlePath, assetDirectory);
  compileBytecode(bundlePath, bytecodePath);

  for (const source of findForbiddenSources(bundlePath)) {
    reportFailure(`${platform} bundle contains development source ${source}`);
  }
  checkSize(
    `${platform} bytecode`,
    fs.statSync(bytecodePath).size,
    MAX_BYTECODE_BYTES,
  );
  checkSize(
    `${platform} assets`,
    measureDirectories([assetDirectory, ...NATIVELY_LINKED_ASSETS]),
    MAX_ASSET_BYTES,
  );
}
