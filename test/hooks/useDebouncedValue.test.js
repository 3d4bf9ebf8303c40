import { act, renderHook } from '@testing-library/react-native';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';

it('returns a value only after it has been unchanged for the delay', () => {
  jest.useFakeTimers();
  const { result, rerender } = renderHook((value) => useDebouncedValue(value, 100), {
    initialProps: '',
  });

  rerender('o');
  act(() => jest.advanceTimersByTime(99));
  rerender('oh');
  act(() => jest.advanceTimersByTime(99));
  expect(result.current).toBe('');

  act(() => jest.advanceTimersByTime(1));
  expect(result.current).toBe('oh');
});
