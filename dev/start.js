// `npm run dev`: starts the development server and Expo together.
const { networkInterfaces } = require('node:os');
const path = require('node:path');
const { parseArgs } = require('node:util');
const { concurrently } = require('concurrently');
const expoEnvironment = require('./expoEnvironment');

const { values: options } = parseArgs({
  options: { port: { type: 'string', default: '8081' }, sample: { type: 'boolean' } },
});

const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;

const phoneInstructions = lanAddress
  ? `open exp://${lanAddress}:${options.port} in Expo Go, on the same network; it finds the API itself`
  : 'connect this computer and the phone to one network, then start again';

console.log(`
Aftersip
  In a browser: http://localhost:${options.port}
  On a phone:   ${phoneInstructions}
`);

const { result } = concurrently(
  [
    { name: 'api', command: 'node dev/server.js', cwd: path.dirname(__dirname) },
    {
      name: 'app',
      command: `expo start --go --port ${Number(options.port)}`,
      cwd: __dirname,
      env: { ...expoEnvironment, ...(options.sample && { SAMPLE_DIARY: 'true' }) },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['yellow', 'cyan'] },
);

result.catch(() => {
  process.exitCode = 1;
});
