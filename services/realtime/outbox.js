export const ACK_TIMEOUT_MS = 5_000;
export const MAX_SERVER_ERROR_COUNT = 5;

/**
 * @typedef {object} OutboxEntry
 * @property {string} client_id The same for every attempt, so that the server stores it once.
 * @property {string} conversation_id
 * @property {string} body
 * @property {string} [refusal] Why the server refused it. A refused entry waits for the user.
 */

/** Sends the messages of a store through a socket, one at a time and in order. */
export class Outbox {
  #socket;
  #store;
  /** @type {{ entry: OutboxEntry, timer: number, serverErrorCount: number } | null} */
  #attempt = null;

  /**
   * @param {import('./socketClient').SocketClient} socket
   * @param {import('zustand').StoreApi<{ entries: OutboxEntry[] }>} store
   */
  constructor(socket, store) {
    this.#socket = socket;
    this.#store = store;
  }

  /** Starts sending. Returns the function that stops it. */
  start({ onDelivered, onRefused }) {
    const removeListeners = [
      this.#store.subscribe(() => this.#sendNext()),
      this.#socket.addListener('ready', () => this.#sendNext()),
      this.#socket.addListener('close', () => this.#endAttempt()),
      this.#socket.addListener('message.ack', (frame) => this.#handleAck(frame, onDelivered)),
      this.#socket.addListener('error', (frame) => this.#handleError(frame, onRefused)),
    ];
    this.#sendNext();

    return () => {
      removeListeners.forEach((removeListener) => removeListener());
      this.#endAttempt();
    };
  }

  /** Appends a message. Given a refused entry, it moves that to the end and sends it again. */
  enqueue({ client_id, conversation_id, body }) {
    this.#store.setState({
      entries: [...this.#getEntriesExcept(client_id), { client_id, conversation_id, body }],
    });
  }

  remove(clientId) {
    this.#store.setState({ entries: this.#getEntriesExcept(clientId) });
  }

  #getEntriesExcept(clientId) {
    return this.#store.getState().entries.filter((entry) => entry.client_id !== clientId);
  }

  #sendNext() {
    if (this.#attempt || !this.#socket.isReady) return;
    const entry = this.#store.getState().entries.find((candidate) => !candidate.refusal);
    if (!entry) return;

    const sendEntry = () => this.#socket.send({ type: 'message.send', ...entry });
    this.#attempt = { entry, timer: setInterval(sendEntry, ACK_TIMEOUT_MS), serverErrorCount: 0 };
    sendEntry();
  }

  #endAttempt() {
    clearInterval(this.#attempt?.timer);
    this.#attempt = null;
  }

  #isReplyToAttempt(frame) {
    return this.#attempt !== null && this.#attempt.entry.client_id === frame.client_id;
  }

  #handleAck(frame, onDelivered) {
    if (this.#isReplyToAttempt(frame)) this.#endAttempt();
    onDelivered(frame.message);
    this.remove(frame.client_id);
  }

  #handleError(frame, onRefused) {
    if (!this.#isReplyToAttempt(frame)) return;
    if (frame.code === 'server_error') {
      // The timer sends the entry again, and the entries behind it keep their order.
      this.#attempt.serverErrorCount += 1;
      if (this.#attempt.serverErrorCount < MAX_SERVER_ERROR_COUNT) return;
    }

    const refusedEntry = { ...this.#attempt.entry, refusal: frame.message };
    this.#endAttempt();
    this.#store.setState(({ entries }) => ({
      entries: entries.map((entry) => (entry.client_id === frame.client_id ? refusedEntry : entry)),
    }));
    onRefused(refusedEntry);
  }
}
