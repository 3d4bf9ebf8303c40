// The socket server of the fake API. The test set-up installs FakeWebSocket as the global WebSocket.
import { storeMessage } from './handlers/messages';
import { fakeApi } from './index';

const DEFAULT_REPLIES = {
  auth: () => ({ type: 'ready' }),
  ping: () => ({ type: 'pong', should_refetch: false }),
  subscribe: ({ tournament_id }) => ({ type: 'subscribed', tournament_id }),
  'message.send': ({ client_id, conversation_id, body }) => ({
    type: 'message.ack',
    client_id,
    message: storeMessage(fakeApi.state, {
      client_id,
      conversation_id,
      body,
      sender_id: fakeApi.state.user.id,
    }),
  }),
};

const openSockets = new Set();
let sentFrames = [];
let overrides = {};

function deliverFrame(socket, frame) {
  socket.onmessage?.({ data: JSON.stringify(frame) });
}

export class FakeWebSocket {
  constructor() {
    openSockets.add(this);
    Promise.resolve().then(() => this.onopen?.());
  }

  send(text) {
    const frame = JSON.parse(text);
    sentFrames.push(frame);
    const reply = (overrides[frame.type] ?? DEFAULT_REPLIES[frame.type])?.(frame);
    if (reply) Promise.resolve().then(() => deliverFrame(this, reply));
  }

  close() {
    openSockets.delete(this);
  }
}

export const fakeSocket = {
  /** Sends `frame` to the app. With the app rendered, use `emitSocketFrame` of test/support. */
  emit(frame) {
    openSockets.forEach((socket) => deliverFrame(socket, frame));
  },

  /** Closes the app's socket from the server's side. */
  drop(code = 1006) {
    [...openSockets].forEach((socket) => socket.onclose?.({ code }));
  },

  /** Answers frames of `type` with `buildReply(frame)`, if any. Returns a function that ends this. */
  override(type, buildReply) {
    overrides[type] = buildReply;
    return () => delete overrides[type];
  },

  /** The frames of `type` that the app has sent, oldest first. */
  getSentFrames: (type) => sentFrames.filter((frame) => frame.type === type),

  getOpenCount: () => openSockets.size,

  reset() {
    openSockets.clear();
    sentFrames = [];
    overrides = {};
  },
};
