import { create } from 'zustand';

/** `sheetIds` are those of the open sheets, topmost last. */
export const useOpenSheetsStore = create(() => ({ sheetIds: [] }));

/** Returns the function that unregisters `sheetId`. */
export function registerOpenSheet(sheetId) {
  useOpenSheetsStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
  return () =>
    useOpenSheetsStore.setState(({ sheetIds }) => ({
      sheetIds: sheetIds.filter((id) => id !== sheetId),
    }));
}
