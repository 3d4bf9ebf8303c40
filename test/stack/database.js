const fs = require('node:fs');
const path = require('node:path');

const { pythonArguments } = require('../../dev/runner/commands');
const { getCachedDirectory, listFiles } = require('./cache');
const { runPython } = require('./system');

const DATABASE_FILE_NAME = 'db.sqlite3';
const MIGRATION_INPUT_PATTERN = /\/migrations\/.*\.py$|\.json$|poetry\.lock$|config\/settings\.py$/;

/** Puts a migrated SQLite database into `dataDirectory`, migrating only when a migration changed. */
async function copyMigratedDatabase(dataDirectory, env) {
  const inputPaths = listFiles('server', ['server/media']).filter((filePath) =>
    MIGRATION_INPUT_PATTERN.test(filePath),
  );
  const cachedDirectory = await getCachedDirectory('database', inputPaths, (directory) =>
    runPython(pythonArguments.migrate(), {
      ...env,
      DATABASE_URL: `sqlite:///${path.join(directory, DATABASE_FILE_NAME)}`,
    }),
  );
  fs.cpSync(cachedDirectory, dataDirectory, { recursive: true });
}

module.exports = { copyMigratedDatabase };
