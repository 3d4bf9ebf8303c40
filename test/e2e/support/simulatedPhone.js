// The app's real socket client and outbox in Node, on an unreliable network.
import { randomUUID } from 'node:crypto';
import WebSocket from 'ws';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { Outbox } from '../../../services/realtime/outbox';
import { SocketClient } from '../../../services/realtime/socketClient';

/** Returns a WebSocket class that loses frames and connections, and counts them in `faults`. */
export function createUnreliableWebSocket(faults) {
  return class extends WebSocket {
    constructor(url) {
      super(url);
      // Unlike a phone's WebSocket, this one throws when an error has no listener.
      this.on('error', () => {});
    }

    send(text) {
      const isDropped = JSON.parse(text).type === 'message.send' && Math.random() < 0.1;
      // Half of the drops come after the server has received the message.
      if (!isDropped || Math.random() < 0.5) super.send(text);
      if (!isDropped) return;
      faults.dropCount += 1;
      this.terminate();
    }

    emit(eventName, ...args) {
      const isAck = eventName === 'message' && JSON.parse(args[0]).type === 'message.ack';
      if (!isAck || Math.random() >= 0.05) return super.emit(eventName, ...args);
      faults.lostAckCount += 1;
      return true;
    }
  };
}

/** One user's app. Only its storage survives `restart()`. */
export class SimulatedPhone {
  refusedEntries = [];

  #storedItems = new Map();
  #connectOptions;
  #app;

  constructor(socketUrl, user) {
    this.#connectOptions = { url: socketUrl, getToken: () => user.token };
    this.#launch();
  }

  get queuedCount() {
    return this.#app.store.getState().entries.length;
  }

  send(conversationId, body) {
    this.#app.outbox.enqueue({ client_id: randomUUID(), conversation_id: conversationId, body });
  }

  restart() {
    this.quit();
    this.#launch();
  }

  quit() {
    this.#app.stopOutbox();
    this.#app.socket.disconnect();
  }

  #launch() {
    const storage = createJSONStorage(() => ({
      getItem: (key) => this.#storedItems.get(key) ?? null,
      setItem: (key, value) => this.#storedItems.set(key, value),
    }));
    const store = createStore(persist(() => ({ entries: [] }), { name: 'outbox', storage }));
    const socket = new SocketClient();
    const outbox = new Outbox(socket, store);
    const stopOutbox = outbox.start({
      onDelivered() {},
      onRefused: (entry) => this.refusedEntries.push(entry),
    });
    socket.connect(this.#connectOptions);
    this.#app = { store, socket, outbox, stopOutbox };
  }
}
