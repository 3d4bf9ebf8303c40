import { useNavigation } from '@react-navigation/native';

import { usePlayerClips } from '../../hooks/clips/usePlayerClips';
import { QueryView, Section } from '../ui';
import { AddClipButton } from './AddClipButton';
import { ClipGrid, ClipGridSkeleton } from './ClipGrid';
import { NoClips } from './NoClips';

const PREVIEW_CLIP_COUNT = 2;

/** A player's newest clips. With `preview`, the owner sees them as a coach does. */
export function HighlightsSection({ playerId, preview = false }) {
  const navigation = useNavigation();
  const { query, clips: allClips, isOwner } = usePlayerClips(playerId);
  const canAdd = isOwner && !preview;
  const clips = canAdd ? allClips : allClips.filter((clip) => clip.status === 'ready');
  const seeAllAction = clips.length > PREVIEW_CLIP_COUNT && {
    label: `See all ${clips.length}`,
    onPress: () => navigation.navigate('PlayerClips', { playerId }),
  };

  return (
    <Section title="Highlights" action={seeAllAction}>
      <QueryView query={query} compact skeleton={<ClipGridSkeleton count={PREVIEW_CLIP_COUNT} />}>
        {() =>
          clips.length === 0 ? (
            <NoClips isOwner={canAdd} compact />
          ) : (
            <>
              <ClipGrid clips={clips.slice(0, PREVIEW_CLIP_COUNT)} isOwner={isOwner} />
              {canAdd && <AddClipButton clipCount={clips.length} variant="secondary" compact />}
            </>
          )
        }
      </QueryView>
    </Section>
  );
}
