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
  const detail = isOwner ? `you can keep up to ${MAX_CLIPS_PER_PLAYER}` : 'newest first';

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
                {formatCount(clips.length, 'clip')} · {detail}
              </AppText>
              <ClipGrid clips={clips} isOwner={isOwner} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
