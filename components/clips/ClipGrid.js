import { StyleSheet, View } from 'react-native';

import { useOpenClip } from '../../hooks/clips/useOpenClip';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useSheetTarget } from '../../hooks/useSheetTarget';
import { radii, spacing } from '../../styles';
import { Skeleton, SkeletonGroup } from '../ui';
import { CLIP_ASPECT_RATIO } from './ClipArt';
import { ClipMenu, hasClipMenu } from './ClipMenu';
import { ClipTile } from './ClipTile';

export function ClipGrid({ clips, isOwner }) {
  const user = useCurrentUser();
  const openClip = useOpenClip();
  const isLargeText = useIsLargeText();
  const menu = useSheetTarget();
  const menuClip = clips.find((clip) => clip.client_id === menu.target);
  const openMenu = (clip) => menu.open(clip.client_id);

  return (
    <View style={styles.grid}>
      {clips.map((clip) => (
        <View key={clip.client_id} style={[styles.cell, isLargeText && styles.wideCell]}>
          <ClipTile
            clip={clip}
            onPress={() => (clip.status === 'ready' ? openClip(clip) : openMenu(clip))}
            onOpenMenu={hasClipMenu(user) ? () => openMenu(clip) : undefined}
          />
        </View>
      ))}
      <ClipMenu
        clip={menuClip}
        isOwner={isOwner}
        visible={menu.isOpen && Boolean(menuClip)}
        onClose={menu.close}
      />
    </View>
  );
}

export function ClipGridSkeleton({ count }) {
  return (
    <SkeletonGroup>
      <View style={styles.grid}>
        {Array.from({ length: count }, (_, index) => (
          <View key={index} style={styles.cell}>
            <Skeleton height="auto" radius={radii.row} style={styles.artSkeleton} />
            <Skeleton width="70%" height={12} />
          </View>
        ))}
      </View>
    </SkeletonGroup>
  );
}

const COLUMN_GAP = 10;

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -COLUMN_GAP / 2,
  },
  cell: { width: '50%', gap: spacing.sm, paddingHorizontal: COLUMN_GAP / 2 },
  wideCell: { width: '100%' },
  artSkeleton: { aspectRatio: CLIP_ASPECT_RATIO },
});
