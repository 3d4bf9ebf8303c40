// Backup, restore and the move to PostgreSQL, on the demo world.
import { execFile } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from '@playwright/test';

import { runManageCommand, startStack } from '../stack';
import { startPostgres } from '../stack/postgres';
import { DEPLOY_DIRECTORY } from './deployment';

const DESCRIBE_DATABASE = `
import hashlib, json
from django.apps import apps
def describe(model):
    rows = [json.dumps(row, default=str, sort_keys=True) for row in model.objects.values_list()]
    return {"rowCount": len(rows), "digest": hashlib.sha256(str(sorted(rows)).encode()).hexdigest()}
models = apps.get_models(include_auto_created=True)
print(json.dumps({model._meta.db_table: describe(model) for model in models}))`;
const COUNT_UNFINISHED_CLIPS = `
from clips.models import UNFINISHED_STATUSES, Clip
print(Clip.objects.filter(status__in=UNFINISHED_STATUSES).count())`;

const runFile = promisify(execFile);

let stack;
let postgres;
let demoTables;

const getPath = (name) => path.join(stack.dataDirectory, name);
const manage = (env, ...args) => runManageCommand({ env: { ...stack.env, ...env } }, ...args);
const runShell = (env, script) => manage(env, 'shell', '--verbosity=0', '-c', script);
const describeDatabase = async (env) => JSON.parse(await runShell(env, DESCRIBE_DATABASE));

function runDeployScript(name, backupName, env) {
  return runFile(path.join(DEPLOY_DIRECTORY, name), [getPath(backupName)], {
    env: { ...process.env, ...stack.env, ...env },
  });
}

async function importIntoNewDatabase(name) {
  const env = { DATABASE_URL: await postgres.createDatabase(name) };
  await manage(env, 'migrate');
  await manage(env, 'import_sqlite', getPath('db.sqlite3'));
  return env;
}

test.beforeAll(async () => {
  test.setTimeout(300_000);
  postgres = await startPostgres();
  stack = await startStack({ withDemo: true, socketCount: 0 });
  await expect.poll(() => runShell({}, COUNT_UNFINISHED_CLIPS), { timeout: 120_000 }).toBe('0\n');
  demoTables = await describeDatabase();
  expect(demoTables.messaging_message.rowCount).toBeGreaterThan(0);
});

test.afterAll(async () => {
  await stack?.stop();
  await postgres?.stop();
});

test('a SQLite backup restores every row and every clip', async () => {
  const env = { DATABASE_URL: `sqlite:///${getPath('new.sqlite3')}`, MEDIA_ROOT: getPath('new') };

  await runDeployScript('backup', 'sqlite-backup');
  await runDeployScript('restore', 'sqlite-backup', env);

  expect(await describeDatabase(env)).toEqual(demoTables);
  expect(fs.readdirSync(getPath('new/clips'))).not.toEqual([]);
  await runFile('diff', ['--recursive', '--exclude=originals', getPath('media'), getPath('new')]);
});

test('restore refuses to overwrite a SQLite database', async () => {
  await runDeployScript('backup', 'refused-backup');

  await expect(runDeployScript('restore', 'refused-backup')).rejects.toThrow('away first');
});

test.describe('after import_sqlite', () => {
  let postgresEnv;

  test.beforeAll(async () => {
    postgresEnv = await importIntoNewDatabase('imported');
  });

  test('PostgreSQL has every row', async () => {
    expect(await describeDatabase(postgresEnv)).toEqual(demoTables);
  });

  test('a second import is refused', async () => {
    await expect(manage(postgresEnv, 'import_sqlite', getPath('db.sqlite3'))).rejects.toThrow(
      'already has users',
    );
  });

  test('a PostgreSQL backup restores every row', async () => {
    const env = { DATABASE_URL: await postgres.createDatabase('restored') };

    await runDeployScript('backup', 'postgres-backup', postgresEnv);
    await runDeployScript('restore', 'postgres-backup', { ...env, MEDIA_ROOT: getPath('other') });

    expect(await describeDatabase(env)).toEqual(demoTables);
  });

  test('new rows get ids after the imported ones', async () => {
    const output = await manage(postgresEnv, 'recompute_national_ranks');

    expect(output).toMatch(/[1-9]\d+/);
  });
});
