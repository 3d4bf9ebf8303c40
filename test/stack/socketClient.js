const { randomUUID } = require('node:crypto');
const { on, once } = require('node:events');
const WebSocket = require('ws');

/** Opens a socket as `user` and waits for `ready`. Frames are queued until they are read. */
async function connectSocket(socketUrl, user, socketOptions) {
  const socket = new WebSocket(socketUrl, socketOptions);
  const messages = on(socket, 'message', { close: ['close'] });
  const client = {
    send: (frame) => socket.send(JSON.stringify(frame)),
    close: () => socket.terminate(),
    /** Resolves to the next frame of `type`, and discards the frames before it. */
    async waitForFrame(type) {
      for (;;) {
        const { done, value } = await messages.next();
        if (done) throw new Error(`The socket closed before a ${type} frame arrived`);
        const frame = JSON.parse(value[0]);
        if (frame.type === type) return frame;
      }
    },
  };
  await once(socket, 'open');
  client.send({ type: 'auth', token: user.token });
  await client.waitForFrame('ready');
  return client;
}

/** Resolves to the stored message once the server has acknowledged it. */
async function sendMessage(socket, conversationId, body) {
  socket.send({
    type: 'message.send',
    client_id: randomUUID(),
    conversation_id: conversationId,
    body,
  });
  return (await socket.waitForFrame('message.ack')).message;
}

/** Sends one message as `user`, on a socket of its own. Resolves to the stored message. */
async function sendMessageAs(stack, user, conversationId, body) {
  const socket = await connectSocket(stack.socketUrl, user);
  return sendMessage(socket, conversationId, body).finally(socket.close);
}

module.exports = { connectSocket, sendMessage, sendMessageAs };
