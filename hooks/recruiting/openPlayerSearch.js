import { openScreen } from '../../navigation/navigationRef';

/** Opens the Players tab with `criteria` as its search. */
export function openPlayerSearch(criteria = {}) {
  openScreen('Players', { criteria });
}
