import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedRef,
  useReducedMotion,
  useScrollOffset,
} from 'react-native-reanimated';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { spacing } from '../../styles';
import {
  buildRounds,
  findInitialMatch,
  findLatestMatch,
  getVerticalPosition,
} from '../../utils/bracket';
import { ChipTabs, Column, Row, TextLink } from '../ui';
import { RoundPage } from './RoundPage';

/**
 * The rounds of `matches` as horizontal pages, below `summary`. Only the active round and its two
 * neighbours are mounted.
 */
export function BracketView({ matches, summary, onRefresh }) {
  const viewerId = useCurrentUser().id;
  const { width: pageWidth } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useAnimatedRef();
  const scrollOffset = useScrollOffset(pagerRef);
  const rounds = useMemo(() => buildRounds(matches), [matches]);
  const ownMatch = findLatestMatch(matches, viewerId);

  const createAnchor = (match) => ({ position: getVerticalPosition(match, rounds.length) });
  const [initialMatch] = useState(() => findInitialMatch(matches, viewerId));
  const [activeRound, setActiveRound] = useState(initialMatch.round);
  const [anchor, setAnchor] = useState(() => createAnchor(initialMatch));

  function scrollToRound(roundNumber, animated) {
    pagerRef.current?.scrollTo({ x: (roundNumber - 1) * pageWidth, animated });
  }

  function showRound(roundNumber) {
    // An animation to a distant round would pass pages that are not mounted.
    const animated = !isMotionReduced && Math.abs(roundNumber - activeRound) === 1;
    if (!animated) setActiveRound(roundNumber);
    scrollToRound(roundNumber, animated);
  }

  function showOwnMatch() {
    setAnchor(createAnchor(ownMatch));
    showRound(ownMatch.round);
  }

  function updateActiveRound({ nativeEvent: { contentOffset } }) {
    const roundNumber = Math.round(contentOffset.x / pageWidth) + 1;
    setActiveRound(Math.min(Math.max(roundNumber, 1), rounds.length));
  }

  return (
    <>
      <Column style={styles.controls}>
        <Row spread gap="md">
          {summary}
          {ownMatch && <TextLink label="My match" onPress={showOwnMatch} />}
        </Row>
        <ChipTabs
          label="Round"
          options={rounds.map(({ number, name }) => ({ value: number, label: name }))}
          value={activeRound}
          onChange={showRound}
        />
      </Column>
      <Animated.ScrollView
        ref={pagerRef}
        testID="round-pager"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={updateActiveRound}
        onContentSizeChange={() => scrollToRound(activeRound, false)}
        style={styles.pager}
      >
        {rounds.map((round) => (
          <View key={round.number} style={[styles.pageFrame, { width: pageWidth }]}>
            {Math.abs(round.number - activeRound) <= 1 && (
              <RoundPage
                round={round}
                viewerId={viewerId}
                isActive={round.number === activeRound}
                pageWidth={pageWidth}
                scrollOffset={scrollOffset}
                anchor={anchor}
                onAnchorChange={setAnchor}
                onRefresh={onRefresh}
              />
            )}
          </View>
        ))}
      </Animated.ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  pager: { flex: 1 },
  pageFrame: { height: '100%' },
});
