import { useEffect, useRef, useState } from 'react';

import { playSelectionHaptic } from '../../utils/haptics';
import { Chip, ChipRow } from '../ui';

// Leaves the previous round's chip in view.
const LEADING_SPACE = 132;

/** One chip per round. It scrolls to keep the active one in view. */
export function RoundTabs({ rounds, activeRound, onSelect }) {
  const scrollRef = useRef(null);
  const [offsetByRound, setOffsetByRound] = useState({});
  const activeOffset = offsetByRound[activeRound] ?? 0;

  useEffect(() => {
    scrollRef.current.scrollTo({ x: Math.max(activeOffset - LEADING_SPACE, 0) });
  }, [activeOffset]);

  return (
    <ChipRow ref={scrollRef} role="tablist">
      {rounds.map(({ number, name }) => (
        <Chip
          key={number}
          role="tab"
          label={name}
          selected={number === activeRound}
          aria-selected={number === activeRound}
          aria-checked={undefined}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsetByRound((offsets) => ({ ...offsets, [number]: layout.x }))
          }
          onPress={() => {
            playSelectionHaptic();
            onSelect(number);
          }}
        />
      ))}
    </ChipRow>
  );
}
