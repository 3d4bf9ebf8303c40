import { useGamesQuery } from '../../hooks/useGamesQuery';
import { getGameOptions } from '../../utils/players';
import { FilterChip, GameGlyph } from '../ui';

/** `value` is a game's id, or null for all games. */
export function GameFilterChip({ value, onChange }) {
  const options = getGameOptions(useGamesQuery().data).map((option) => ({
    ...option,
    leading: <GameGlyph gameName={option.label} size={32} />,
  }));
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
