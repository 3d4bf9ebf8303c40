import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClipMenu, hasClipMenu } from '../../components/clips/ClipMenu';
import { ClipVideo } from '../../components/clips/ClipVideo';
import { Screen, ScreenHeader } from '../../components/layout';
import {
  AppText,
  Column,
  EmptyState,
  GameGlyph,
  IconButton,
  QueryView,
  Row,
  Skeleton,
  SkeletonGroup,
} from '../../components/ui';
import { useClipQuery } from '../../hooks/clips/useClipQuery';
import { useOpenClip } from '../../hooks/clips/useOpenClip';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { spacing } from '../../styles';
import { formatDate } from '../../utils/dates';

function ClipContent({ clip, fetchUrl }) {
  const openClip = useOpenClip();

  if (clip.status !== 'ready') {
    const message = clip.failure_reason || "It's still being processed. Check back in a moment.";
    return <EmptyState icon="movie-open-off" title="This clip isn't ready" message={message} />;
  }
  if (clip.source === 'link') {
    return (
      <EmptyState
        icon="open-in-new"
        title={`This clip is on ${clip.site_name}`}
        action={{ label: 'Watch', icon: 'play', onPress: () => openClip(clip) }}
      />
    );
  }
  return <ClipVideo initialUrl={clip.url} fetchUrl={fetchUrl} />;
}

function ClipCaption({ clip }) {
  const paddingBottom = useBottomInset() + spacing.lg;

  return (
    <Row gap="md" style={[styles.caption, { paddingBottom }]}>
      <GameGlyph gameName={clip.game_name} size={44} />
      <View style={styles.fill}>
        <AppText variant="subheading" numberOfLines={3}>
          {clip.title}
        </AppText>
        <AppText variant="caption" color="muted">
          {clip.game_name} · {formatDate(clip.created_at)}
        </AppText>
      </View>
    </Row>
  );
}

function ClipSkeleton() {
  const paddingBottom = useBottomInset() + spacing.lg;

  return (
    <SkeletonGroup style={styles.fill}>
      <Skeleton radius={0} style={styles.videoSkeleton} />
      <Row gap="md" style={[styles.caption, { paddingBottom }]}>
        <Skeleton width={44} height={44} />
        <Column gap="sm" style={styles.fill}>
          <Skeleton width="70%" />
          <Skeleton width="40%" height={10} />
        </Column>
      </Row>
    </SkeletonGroup>
  );
}

export default function ClipPlayerScreen({ navigation, route }) {
  const user = useCurrentUser();
  const query = useClipQuery(route.params.clipId);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const fetchUrl = async () => (await query.refetch()).data.url;
  const menuButton = query.data && hasClipMenu(user) && (
    <IconButton
      icon="dots-horizontal"
      label="Clip options"
      onPress={() => setIsMenuVisible(true)}
    />
  );

  return (
    <Screen scroll={false} header={<ScreenHeader title="Highlight" right={menuButton} />}>
      <QueryView query={query} skeleton={<ClipSkeleton />}>
        {(clip) => (
          <>
            <ClipContent clip={clip} fetchUrl={fetchUrl} />
            <ClipCaption clip={clip} />
            <ClipMenu
              clip={clip}
              isOwner={clip.player_id === user.id}
              visible={isMenuVisible}
              onClose={() => setIsMenuVisible(false)}
              onDeleted={() => navigation.goBack()}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  caption: { padding: spacing.gutter },
  videoSkeleton: { flexGrow: 1 },
});
