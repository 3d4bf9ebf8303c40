import { getRoleOptions, getTierOptions } from '../../utils/players';
import { ChoiceField, SelectField, TextField } from '../forms';

/**
 * The rank and role of one game entry. See `getGameEntryValues`. `name` is the entry's path in a
 * form with several, such as `game_entries.0`; their labels then name the game.
 */
export function GameEntryFields({ control, name, game }) {
  const pathPrefix = name ? `${name}.` : '';

  return (
    <>
      <SelectField
        control={control}
        name={`${pathPrefix}rank_tier`}
        label={name ? `${game.name} rank` : 'Rank'}
        rules={{ required: 'Choose your rank.' }}
        options={getTierOptions(game)}
      />
      <TextField
        control={control}
        name={`${pathPrefix}rank_label`}
        label={name ? `Exact ${game.name} rank` : 'Exact rank'}
        optional
        hint="Add your division or rating, as the game shows it."
        maxLength={40}
        autoCorrect={false}
      />
      {game.roles.length > 0 && (
        <ChoiceField
          control={control}
          name={`${pathPrefix}role`}
          label={name ? `${game.name} role` : 'Main role'}
          optional
          options={getRoleOptions(game)}
        />
      )}
    </>
  );
}
