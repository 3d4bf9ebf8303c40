import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { ErrorBoundary } from '../../components/layout/ErrorBoundary';
import { ActionSheet, AppText, Button, FilterChip, Sheet } from '../../components/ui';
import { useConfirm } from '../../hooks/useConfirm';
import { createOfflineError } from '../../services/api/errors';
import { showErrorToast, showToast } from '../../stores/toast';
import { motion } from '../../styles';
import { press, renderComponent, runAction } from '../support';

describe('ActionSheet', () => {
  function Menu({ onBlock }) {
    const [isOpen, setIsOpen] = useState(false);
    return (
      <>
        <Button label="More" onPress={() => setIsOpen(true)} />
        <ActionSheet
          visible={isOpen}
          title="Options"
          actions={[false, { label: 'Block', onPress: onBlock }]}
          onClose={() => setIsOpen(false)}
        />
      </>
    );
  }

  it('closes and runs the pressed action', async () => {
    const block = jest.fn();
    await renderComponent(<Menu onBlock={block} />);

    await press('More');
    await press('Block');

    expect(block).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Options')).not.toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    it('closes on the back button instead of leaving the screen', async () => {
      const addListener = jest.spyOn(BackHandler, 'addEventListener');
      await renderComponent(<Menu />);
      await press('More');
      const [, handleBackPress] = addListener.mock.lastCall;

      await runAction(() => expect(handleBackPress()).toBe(true));

      expect(screen.queryByText('Options')).not.toBeOnTheScreen();
    });
  }

  it('opens again after a swipe closed it', async () => {
    await renderComponent(<Menu />);
    await press('More');
    fireEvent(screen.getByTestId('sheet'), 'swipeDown');

    await press('More');

    expect(screen.getByText('Options')).toBeOnTheScreen();
  });
});

describe('screen readers', () => {
  const GAME_FILTER = (
    <FilterChip label="Game" placeholder="All games" options={[]} onChange={() => {}} />
  );
  const queryFilterChip = () => screen.queryByRole('button', { name: 'Game: All games' });

  it('cannot reach the screen behind a sheet', async () => {
    await renderComponent(GAME_FILTER);

    await press('Game: All games');

    expect(queryFilterChip()).toBeNull();
  });

  it('reach the screen again once the sheet closes', async () => {
    await renderComponent(GAME_FILTER);
    await press('Game: All games');

    await press('Close');

    expect(queryFilterChip()).toBeOnTheScreen();
  });

  it('reach only the upper of two sheets', async () => {
    await renderComponent(
      <Sheet visible title="Filters" onClose={() => {}}>
        {GAME_FILTER}
      </Sheet>,
    );

    await press('Game: All games');

    expect(queryFilterChip()).toBeNull();
    expect(screen.getByRole('radio', { name: /All games/ })).toBeOnTheScreen();
  });
});

describe('useConfirm', () => {
  function WithdrawButton({ onAnswer }) {
    const confirm = useConfirm();
    const ask = () => confirm({ title: 'Withdraw?', confirmLabel: 'Yes, withdraw' }).then(onAnswer);
    return <Button label="Withdraw" onPress={ask} />;
  }

  it.each([
    ['Yes, withdraw', true],
    ['Cancel', false],
  ])('resolves "%s" to %s', async (label, expected) => {
    const handleAnswer = jest.fn();
    await renderComponent(<WithdrawButton onAnswer={handleAnswer} />);

    await press('Withdraw');
    await press(label);

    expect(handleAnswer).toHaveBeenCalledWith(expected);
    expect(screen.queryByText('Withdraw?')).not.toBeOnTheScreen();
  });
});

describe('toast', () => {
  it('disappears after its duration', async () => {
    await renderComponent(null);
    jest.useFakeTimers();
    act(() => showErrorToast(createOfflineError()));
    expect(screen.getByRole('alert')).toHaveTextContent(/You're offline/);

    act(() => jest.advanceTimersByTime(motion.toastDurationMs));

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('runs its action when pressed', async () => {
    const openConversation = jest.fn();
    await renderComponent(null);
    await runAction(() => showToast('New message', { onPress: openConversation }));

    await press('New message', 'alert');

    expect(openConversation).toHaveBeenCalled();
  });
});

describe('ErrorBoundary', () => {
  afterEach(() => jest.mocked(console.error).mockRestore());

  it('reports a render error and recovers on Try again', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const reportError = jest.fn();
    let error = new Error('Render failure');
    function Content() {
      if (error) throw error;
      return <AppText>Recovered</AppText>;
    }
    render(
      <ErrorBoundary onError={reportError}>
        <Content />
      </ErrorBoundary>,
    );
    expect(reportError).toHaveBeenCalledWith(error);

    error = null;
    await press('Try again');

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});
