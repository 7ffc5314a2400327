// Builds the development app's minified web export, for journeys, screenshots and benchmarks.
const { execFileSync } = require('node:child_process');
const expoEnvironment = require('./expoEnvironment');

function exportWeb(outputDirectory) {
  const cliArguments = ['export', '--platform', 'web', '--output-dir', outputDirectory];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: __dirname,
    env: { ...process.env, ...expoEnvironment, NODE_ENV: 'production' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

module.exports = { exportWeb };
