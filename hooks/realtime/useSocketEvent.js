import { useEffect, useEffectEvent } from 'react';

import { socketClient } from '../../services/realtime/socketClient';

/** Calls `handler(frame)` for each socket frame of `type`. The handler need not be memoized. */
export function useSocketEvent(type, handler) {
  const handleFrame = useEffectEvent(handler);
  useEffect(() => socketClient.addListener(type, (frame) => handleFrame(frame)), [type]);
}
