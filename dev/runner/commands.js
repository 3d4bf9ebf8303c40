/** Arguments to the Python interpreter for each process. All run in the server directory. */
const path = require('node:path');

const { DEV_DIRECTORY } = require('./paths');

const ASGI_APPLICATION = 'config.asgi:application';
const CELERY = ['-m', 'celery', '--quiet', '--app=config.celery'];
// Threads, because Celery's default fork pool is unsafe on macOS.
const WORKER = [
  ...CELERY,
  'worker',
  '--pool=threads',
  '--without-gossip',
  '--without-mingle',
  '--without-heartbeat',
];

const pythonArguments = {
  api: (host, port) => [
    '-m',
    'uvicorn',
    `--host=${host}`,
    `--port=${port}`,
    '--log-level=warning',
    '--timeout-graceful-shutdown=2',
    ASGI_APPLICATION,
  ],
  socket: (host, port) => ['-m', 'daphne', `--bind=${host}`, `--port=${port}`, ASGI_APPLICATION],
  worker: () => [...WORKER, '--concurrency=2'],
  batchWorker: () => [...WORKER, '--queues=batch', '--hostname=batch@%h', '--concurrency=1'],
  beat: (dataDirectory) => [
    ...CELERY,
    'beat',
    `--schedule=${path.join(dataDirectory, 'celerybeat-schedule')}`,
  ],
  mailSink: ({ smtpPort, httpHost, httpPort, allowedOrigins = [] }) => [
    path.join(DEV_DIRECTORY, 'mail_sink.py'),
    `--smtp-port=${smtpPort}`,
    `--http-host=${httpHost}`,
    `--http-port=${httpPort}`,
    ...allowedOrigins.map((origin) => `--allowed-origin=${origin}`),
  ],
  replay: (host, port) => [
    path.join(DEV_DIRECTORY, 'replay_server.py'),
    `--host=${host}`,
    `--port=${port}`,
  ],
  redisStandIn: (port) => [path.join(DEV_DIRECTORY, 'redis_stand_in.py'), `--port=${port}`],
  migrate: () => ['manage.py', 'migrate', '--verbosity=0'],
  loadDemo: () => [path.join(DEV_DIRECTORY, 'load_demo.py')],
};

module.exports = { pythonArguments };
