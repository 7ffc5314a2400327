// The parent's handle on one reader child process, which reads one image at a time.
const { fork } = require('node:child_process');
const { ImageDecodeError, ReaderBusyError } = require('../errors');

const CHILD_ENTRY_PATH = require.resolve('./childEntry');
// The child collects garbage between photos, and keeps each thread's young generation small.
const CHILD_NODE_OPTIONS = ['--expose-gc', '--max-semi-space-size=4'];
const CHILD_ENVIRONMENT = {
  // With its default adaptive threshold, glibc retains over 200 MB of freed pixel buffers.
  MALLOC_MMAP_THRESHOLD_: String(128 * 1024),
};

function deserializeError({ name, message }) {
  return name === ImageDecodeError.name ? new ImageDecodeError(message) : new Error(message);
}

/** Forks a reader. Only one call may be pending at a time; it rejects if the child exits. */
function forkReaderProcess() {
  const child = fork(CHILD_ENTRY_PATH, {
    env: { ...process.env, ...CHILD_ENVIRONMENT },
    execArgv: CHILD_NODE_OPTIONS,
    serialization: 'advanced',
  });
  let pendingCall = null;

  const exited = new Promise((resolve) => {
    function handleExit(reason) {
      // Resolved first, so that the supervisor drops this reader before the failed call frees it.
      resolve(reason);
      pendingCall?.reject(new ReaderBusyError(`Reader process ${child.pid} exited: ${reason}`));
    }
    child.once('exit', (exitCode, signal) => handleExit(signal ?? `code ${exitCode}`));
    // Emitted for a failed spawn or a write to a closed channel; 'exit' may not follow.
    child.on('error', (error) => handleExit(error.message));
  });

  child.on('message', ({ result, error }) => {
    if (error) pendingCall.reject(deserializeError(error));
    else pendingCall.resolve(result);
  });

  function callChild(method, parameters) {
    return new Promise((resolve, reject) => {
      pendingCall = { resolve, reject };
      child.send({ method, parameters });
    });
  }

  return {
    pid: child.pid,
    exited,
    loadModels: (options) => callChild('loadModels', options),
    readPage: (imageBuffer, kind) => callChild('readPage', { imageBuffer, kind }),
    abortRead: () => child.send({ method: 'abortRead' }),
    // The child holds no state worth a clean shutdown, and it ignores SIGTERM.
    kill: () => child.kill('SIGKILL'),
  };
}

module.exports = { forkReaderProcess };
