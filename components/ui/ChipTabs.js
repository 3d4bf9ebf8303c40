import { useEffect, useRef, useState } from 'react';

import { playSelectionHaptic } from '../../utils/haptics';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

// Leaves the previous chip in view.
const LEADING_SPACE = 132;

/**
 * One line of tabs, for more `options` (`{ value, label }`) than SegmentedTabs has room for. It
 * scrolls to keep the selected one in view.
 */
export function ChipTabs({ label, options, value, onChange }) {
  const scrollRef = useRef(null);
  const [offsetByValue, setOffsetByValue] = useState({});
  const selectedOffset = offsetByValue[value] ?? 0;

  useEffect(() => {
    scrollRef.current.scrollTo({ x: Math.max(selectedOffset - LEADING_SPACE, 0) });
  }, [selectedOffset]);

  return (
    <ChipRow ref={scrollRef} role="tablist" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="tab"
          label={option.label}
          selected={option.value === value}
          aria-selected={option.value === value}
          aria-checked={undefined}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsetByValue((offsets) => ({ ...offsets, [option.value]: layout.x }))
          }
          onPress={() => {
            playSelectionHaptic();
            onChange(option.value);
          }}
        />
      ))}
    </ChipRow>
  );
}
