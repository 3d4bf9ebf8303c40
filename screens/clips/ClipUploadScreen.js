import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { ClipForm } from '../../components/clips/ClipForm';
import { ClipProgress } from '../../components/clips/ClipProgress';
import { useClipSubmit } from '../../hooks/clips/useClipSubmit';
import { usePlayerClips } from '../../hooks/clips/usePlayerClips';
import { useOwnProfileQuery } from '../../hooks/players/usePlayerQuery';
import { useCurrentUser } from '../../hooks/useCurrentUser';

/** The params `clientId`, `title` and `gameId` make it the retry of a failed clip. */
export default function ClipUploadScreen({ route: { params = {} } }) {
  const user = useCurrentUser();
  const score = user.player.varsity_score;
  const [initialScore] = useState(score);
  const [clientId] = useState(() => params.clientId ?? randomUUID());
  const submitClip = useClipSubmit(clientId);
  const clip = usePlayerClips(user.id).clips.find(({ client_id }) => client_id === clientId);
  const gameEntries = useOwnProfileQuery().data?.game_entries;
  const onlyGameId = gameEntries?.length === 1 ? gameEntries[0].game_id : null;
  const form = useForm({
    defaultValues: {
      source: 'upload',
      file: null,
      url: '',
      title: params.title ?? '',
      game_id: params.gameId ?? onlyGameId,
    },
  });

  if (clip && clip.status !== 'failed') {
    return <ClipProgress clip={clip} score={score} scoreGain={score - initialScore} />;
  }
  return <ClipForm form={form} failedClip={clip} onSubmit={submitClip} />;
}
