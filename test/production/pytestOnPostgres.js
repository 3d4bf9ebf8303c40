/** `npm run test:postgres`: runs pytest on a throwaway PostgreSQL cluster. */
const { startProcess } = require('../../dev/runner/childProcess');
const { runScript } = require('../../dev/runner/errors');
const { SERVER_DIRECTORY } = require('../../dev/runner/paths');
const { findPython } = require('../../dev/runner/python');
const { startPostgres } = require('../stack/postgres');

async function runPytest() {
  const postgres = await startPostgres();
  const exitCode = await startProcess(findPython(), ['-m', 'pytest', ...process.argv.slice(2)], {
    cwd: SERVER_DIRECTORY,
    env: { DATABASE_URL: postgres.url },
  }).exited;
  await postgres.stop();
  return exitCode ?? 1;
}

runScript(runPytest);
