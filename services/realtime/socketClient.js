export const HEARTBEAT_INTERVAL_MS = 15_000;
export const REPLY_TIMEOUT_MS = 10_000;
export const SESSION_ENDED_CLOSE_CODE = 4401;
const MIN_BACKOFF_MS = 500;
const MAX_BACKOFF_MS = 15_000;

/** Half of the delay is random, so that clients do not all return at once after a restart. */
function getBackoffDelay(failureCount) {
  const maxDelay = Math.min(MIN_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
  return maxDelay * (0.5 + Math.random() / 2);
}

/**
 * A WebSocket that authenticates, detects a dead connection, reconnects and resubscribes.
 * Listeners receive the server's frames by type, and `{ type: 'close', code }` for each lost socket.
 */
export class SocketClient {
  isReady = false;

  #options = null;
  #socket = null;
  #failureCount = 0;
  // One timer serves every phase: the reply timeout, the next ping or the next attempt.
  #timer = null;
  #listenersByType = new Map();
  #subscriberCountByTournamentId = new Map();

  /** @param {{ url: string, getToken: () => string }} options */
  connect(options) {
    this.#options = options;
    this.reconnect();
  }

  disconnect() {
    this.#options = null;
    this.#closeSocket();
  }

  /** Replaces the socket now, unless disconnected. After a suspension a dead one can look open. */
  reconnect() {
    if (!this.#options) return;
    this.#failureCount = 0;
    this.#closeSocket();
    this.#openSocket();
  }

  /** Returns the function that removes `listener`. */
  addListener(type, listener) {
    const listeners = this.#listenersByType.get(type) ?? new Set();
    this.#listenersByType.set(type, listeners.add(listener));
    return () => void listeners.delete(listener);
  }

  /** Drops `frame` while the socket is not ready. */
  send(frame) {
    if (this.isReady) this.#socket.send(JSON.stringify(frame));
  }

  /** Returns the function that ends this subscription. Several screens may share a tournament. */
  subscribeToTournament(tournamentId) {
    const counts = this.#subscriberCountByTournamentId;
    counts.set(tournamentId, (counts.get(tournamentId) ?? 0) + 1);
    if (counts.get(tournamentId) === 1) {
      this.send({ type: 'subscribe', tournament_id: tournamentId });
    }

    return () => {
      counts.set(tournamentId, counts.get(tournamentId) - 1);
      if (counts.get(tournamentId) > 0) return;
      counts.delete(tournamentId);
      this.send({ type: 'unsubscribe', tournament_id: tournamentId });
    };
  }

  #openSocket() {
    const { url, getToken } = this.#options;
    const socket = new WebSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({ type: 'auth', token: getToken() }));
    socket.onmessage = (event) => this.#handleFrame(JSON.parse(event.data));
    socket.onclose = (event) => this.#handleFailure(event.code);
    this.#socket = socket;
    this.#awaitReply();
  }

  #closeSocket(code) {
    clearTimeout(this.#timer);
    const socket = this.#socket;
    if (!socket) return;
    this.#socket = null;
    this.isReady = false;
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    this.#emit({ type: 'close', code });
  }

  #handleFailure(code) {
    this.#closeSocket(code);
    // A listener of 'close' may have disconnected.
    if (!this.#options) return;
    this.#setTimer(() => this.#openSocket(), getBackoffDelay(this.#failureCount));
    this.#failureCount += 1;
  }

  #handleFrame(frame) {
    if (frame.type === 'ready') {
      this.isReady = true;
      this.#failureCount = 0;
      for (const tournamentId of this.#subscriberCountByTournamentId.keys()) {
        this.send({ type: 'subscribe', tournament_id: tournamentId });
      }
    }
    if (frame.type === 'ready' || frame.type === 'pong') {
      this.#setTimer(() => this.#sendPing(), HEARTBEAT_INTERVAL_MS);
    }
    this.#emit(frame);
  }

  #sendPing() {
    this.#awaitReply();
    this.send({ type: 'ping' });
  }

  #awaitReply() {
    this.#setTimer(() => this.#handleFailure(), REPLY_TIMEOUT_MS);
  }

  #setTimer(callback, delayMs) {
    clearTimeout(this.#timer);
    this.#timer = setTimeout(callback, delayMs);
  }

  #emit(frame) {
    [...(this.#listenersByType.get(frame.type) ?? [])].forEach((listener) => listener(frame));
  }
}

export const socketClient = new SocketClient();
