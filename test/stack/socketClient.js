const { on, once } = require('node:events');
const WebSocket = require('ws');

/** Opens a socket as `user` and waits for `ready`. Frames are queued until they are read. */
async function connectSocket(socketUrl, user) {
  const socket = new WebSocket(socketUrl);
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

module.exports = { connectSocket };
