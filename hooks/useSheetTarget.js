import { useCallback, useState } from 'react';

/** The row that a sheet acts on. `target` outlives `close`, so the sheet can slide away with it. */
export function useSheetTarget() {
  const [state, setState] = useState({ target: null, isOpen: false });

  // Stable, so that a memoized row can take it.
  const open = useCallback((target) => setState({ target, isOpen: true }), []);
  const close = () => setState((current) => ({ ...current, isOpen: false }));

  return { ...state, open, close };
}
