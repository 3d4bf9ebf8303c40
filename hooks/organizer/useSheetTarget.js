import { useState } from 'react';

/** The row that a sheet acts on. `target` outlives `close`, so the sheet can slide away with it. */
export function useSheetTarget() {
  const [state, setState] = useState({ target: null, isOpen: false });

  return {
    ...state,
    open: (target) => setState({ target, isOpen: true }),
    close: () => setState((current) => ({ ...current, isOpen: false })),
  };
}
