// Uses the product, makes it fail, and then reads the log of every process.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';

import { runManageCommand } from '../stack';
import { uploadClip, waitForProcessing, writeVideo } from '../stack/clips';
import { listMail } from '../stack/mail';
import { startPostgres } from '../stack/postgres';
import { connectSocket, sendMessage } from '../stack/socketClient';
import * as users from '../stack/users';
import { startDeployment } from './deployment';

const MESSAGE_BODY = 'Our tryout is on Friday';
const UNSUBSCRIBE_TOKEN = 'an-unsubscribe-token';
// PostgreSQL's error for a failed check quotes the whole row. The task updates an unread message.
const MAKE_WRITES_FAIL = `
from django.db import connection, transaction
from messaging.tasks import send_unread_message_emails
cursor = connection.cursor()
# One transaction, so that beat cannot email the message before the check exists.
with transaction.atomic():
    cursor.execute("UPDATE messaging_message SET sent_at = sent_at - interval '1 hour'")
    for table in ["accounts_signincode", "messaging_message"]:
        cursor.execute(f"ALTER TABLE {table} ADD CHECK (false) NOT VALID")
send_unread_message_emails.delay()`;

let postgres;
let stack;

test.beforeAll(async () => {
  postgres = await startPostgres();
  stack = await startDeployment({
    databaseUrl: postgres.url,
    withBeat: true,
    logDirectory: test.info().outputPath('server-logs'),
  });
});

test.afterAll(async () => {
  await stack?.stop();
  await postgres?.stop();
});

const readLog = (name) => fs.readFileSync(path.resolve(stack.logDirectory, name), 'utf8');

test('no log holds a token, code, signed URL, email address or message body', async () => {
  const organizer = await users.createOrganizer(stack);
  const recruiter = await users.createVerifiedRecruiter(stack, organizer);
  const player = await users.createPlayer(stack);
  const clip = await uploadClip(player, await writeVideo(path.join(stack.dataDirectory, 'a.mp4')));
  const { url: clipUrl } = await waitForProcessing(player, clip.id);
  const conversation = await recruiter.api.post('/conversations', { member_id: player.id });
  const socket = await connectSocket(stack.socketUrl, recruiter, { ca: stack.certificate });
  const requestSensitiveUrls = () =>
    Promise.all(
      [clipUrl, `/users?q=${player.email}`, `/unsubscribe/${UNSUBSCRIBE_TOKEN}`].map((url) =>
        organizer.api.request('GET', url),
      ),
    );

  await test.step('succeed', async () => {
    await sendMessage(socket, conversation.id, MESSAGE_BODY);
    await requestSensitiveUrls();
  });

  await test.step('fail in the API, in Daphne and in the worker', async () => {
    await runManageCommand(stack, 'shell', '-c', MAKE_WRITES_FAIL);
    await player.api.request('POST', '/auth/code/request', { email: player.email });
    socket.send({
      type: 'message.send',
      client_id: randomUUID(),
      conversation_id: conversation.id,
      body: MESSAGE_BODY,
    });
    for (const name of ['api.log', 'socket.log', 'worker.log']) {
      await expect.poll(() => readLog(name), name).toContain('violates check constraint');
    }
  });

  await test.step('fail in nginx', async () => {
    await stack.services.api.stop();
    await requestSensitiveUrls();
    await expect.poll(() => readLog('nginx-access.log')).toContain('GET /users 503');
  });

  const codes = (await listMail(stack, player.email)).map(({ code }) => code).filter(Boolean);
  const tokens = [organizer.token, recruiter.token, player.token, UNSUBSCRIBE_TOKEN];
  const signature = new URL(clipUrl).searchParams.get('signature');
  // mail.log belongs to the test's SMTP sink.
  const logNames = fs.readdirSync(stack.logDirectory).filter((name) => name !== 'mail.log');
  for (const name of [...logNames, postgres.logPath]) {
    for (const secret of [...codes, ...tokens, signature, MESSAGE_BODY, 'firstpick.example']) {
      expect(readLog(name), name).not.toContain(secret);
    }
  }
});
