import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormScreen } from '../../components/forms';
import { Screen } from '../../components/layout';
import { GameEntryFields } from '../../components/players/GameEntryFields';
import { StatFields } from '../../components/players/StatFields';
import {
  AppText,
  Button,
  GameBanner,
  GameGlyph,
  ListRow,
  QueryFallback,
  RowGroup,
} from '../../components/ui';
import { useOwnProfileQuery } from '../../hooks/players/usePlayerQuery';
import { useProfileMutation } from '../../hooks/players/useProfileMutation';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormExit } from '../../hooks/useFormExit';
import { useGamesQuery } from '../../hooks/useGamesQuery';
import { deleteGameEntry, saveGameEntry } from '../../services/api/players';
import { showErrorToast, showToast } from '../../stores/toast';
import { radii } from '../../styles';
import { buildGameEntryBody, getGameEntryValues } from '../../utils/profileForm';

function findEntry(profile, game) {
  return profile.game_entries.find((entry) => entry.game_id === game.id);
}

function GameChoice({ profile, games }) {
  const navigation = useNavigation();

  return (
    <Screen title="Add a game">
      <RowGroup>
        {games.map((game) => (
          <ListRow
            key={game.id}
            leading={<GameGlyph gameName={game.name} />}
            title={game.name}
            subtitle={findEntry(profile, game) && 'On your profile'}
            onPress={() => navigation.setParams({ gameId: game.id })}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}

function GameEntryForm({ profile, game }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [entry] = useState(() => findEntry(profile, game));
  const form = useForm({ defaultValues: getGameEntryValues(game, entry) });
  const saveMutation = useProfileMutation(profile.id, saveGameEntry);
  const deleteMutation = useProfileMutation(profile.id, deleteGameEntry);
  const { confirmDiscard, exitForm } = useFormExit();

  async function saveEntry(values) {
    await saveMutation.mutateAsync(buildGameEntryBody(values));
    showToast(`${game.name} saved`);
    navigation.goBack();
  }

  async function removeEntry() {
    const isConfirmed = await confirm({
      title: `Remove ${game.name}?`,
      message: "Its rank and stats leave your profile, and coaches won't find you by this game.",
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (!isConfirmed) return;
    deleteMutation.mutate(game.id, {
      onSuccess: () => {
        showToast(`${game.name} removed`);
        exitForm();
      },
      onError: showErrorToast,
    });
  }

  return (
    <FormScreen
      title={entry ? 'Edit game' : 'Add a game'}
      form={form}
      onSubmit={saveEntry}
      submitLabel="Save game"
      confirmDiscard={confirmDiscard}
    >
      <GameBanner gameName={game.name} style={styles.banner}>
        <AppText role="heading" variant="title">
          {game.name}
        </AppText>
      </GameBanner>
      <GameEntryFields control={form.control} game={game} />
      <StatFields control={form.control} game={game} />
      {entry && (
        <Button
          label="Remove from profile"
          variant="danger"
          compact
          loading={deleteMutation.isPending}
          onPress={removeEntry}
        />
      )}
    </FormScreen>
  );
}

/** Adds or edits the entry for `gameId`, then goes back. Without `gameId` it asks which game. */
export default function EditGameEntryScreen({ route }) {
  const profileQuery = useOwnProfileQuery();
  const gamesQuery = useGamesQuery();
  const pendingQuery = [profileQuery, gamesQuery].find((query) => !query.data);

  if (pendingQuery) {
    return (
      <Screen title={route.params?.gameId ? 'Edit game' : 'Add a game'}>
        <QueryFallback query={pendingQuery} />
      </Screen>
    );
  }
  const game = gamesQuery.data.find(({ id }) => id === route.params?.gameId);
  if (!game) return <GameChoice profile={profileQuery.data} games={gamesQuery.data} />;
  return <GameEntryForm key={game.id} profile={profileQuery.data} game={game} />;
}

const styles = StyleSheet.create({
  banner: { minHeight: 84, justifyContent: 'flex-end', borderRadius: radii.card },
});
