import { Outbox } from '../services/realtime/outbox';
import { socketClient } from '../services/realtime/socketClient';
import { createUserStore } from './userStore';

/** Changed only through `outbox`. */
export const useOutboxStore = createUserStore(() => ({ entries: [] }), { name: 'outbox' });

export const outbox = new Outbox(socketClient, useOutboxStore);
