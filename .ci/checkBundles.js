// Exports the release bundles for iOS and Android, prints their sizes and assets, and fails if a
// source map lists a file that must not ship.
const { execFileSync } = require('node:child_process');
const { mkdtempSync, readFileSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');
const expoEnvironment = require('../dev/expoEnvironment');
const { findBundleProblems } = require('./bundleRules');

const PLATFORMS = ['ios', 'android'];
const EXAMPLE_API_URL = 'https://api.example.com';
// The Hermes compiler has no build for Linux on Arm.
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

const readJson = (...segments) => JSON.parse(readFileSync(path.join(...segments), 'utf8'));

function exportBundles(outputDirectory) {
  const cliArguments = [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--source-maps', '--output-dir', outputDirectory],
    ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: path.join(__dirname, '../mobile'),
    env: { ...process.env, ...expoEnvironment, API_URL: EXAMPLE_API_URL, NODE_ENV: 'production' },
    // The CLI's summary lists each bundle and asset with its size.
    stdio: 'inherit',
  });
}

function checkBundle(outputDirectory, platform) {
  const { bundle } = readJson(outputDirectory, 'metadata.json').fileMetadata[platform];
  const { sources } = readJson(outputDirectory, `${bundle}.map`);
  const problems = findBundleProblems(sources);
  console.log(`${platform}: ${sources.length} source files, ${problems.length} problems`);
  for (const problem of problems) console.error(`  ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'aftersip-bundles-'));
try {
  exportBundles(outputDirectory);
  for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
