import { AddClipButton } from '../../components/clips/AddClipButton';
import { ClipGrid, ClipGridSkeleton } from '../../components/clips/ClipGrid';
import { NoClips } from '../../components/clips/NoClips';
import { Screen } from '../../components/layout';
import { AppText, QueryView } from '../../components/ui';
import { MAX_CLIPS_PER_PLAYER } from '../../constants/clips';
import { usePlayerClips } from '../../hooks/clips/usePlayerClips';
import { formatCount } from '../../utils/numbers';

export default function PlayerClipsScreen({ route }) {
  const { query, clips, isOwner } = usePlayerClips(route.params.playerId);
  const summary = isOwner
    ? `${clips.length} of ${MAX_CLIPS_PER_PLAYER} clips`
    : formatCount(clips.length, 'clip');

  return (
    <Screen
      title="Highlights"
      onRefresh={query.refetch}
      updatedAt={query.dataUpdatedAt}
      footer={isOwner && clips.length > 0 && <AddClipButton clipCount={clips.length} />}
    >
      <QueryView query={query} skeleton={<ClipGridSkeleton count={6} />}>
        {() =>
          clips.length === 0 ? (
            <NoClips isOwner={isOwner} />
          ) : (
            <>
              <AppText variant="caption" color="dim">
                {summary} · newest first
              </AppText>
              <ClipGrid clips={clips} isOwner={isOwner} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
