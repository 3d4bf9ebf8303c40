import { useGamesQuery } from '../../hooks/useGamesQuery';
import { getGameOptions } from '../../utils/players';
import { FilterChip } from '../ui';

/** `value` is a game's id, or null for all games. */
export function GameFilterChip({ value, onChange }) {
  const options = getGameOptions(useGamesQuery().data);
  return (
    <FilterChip
      label="Game"
      placeholder="All games"
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
