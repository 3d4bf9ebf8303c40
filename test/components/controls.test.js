import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { useState } from 'react';

import {
  Avatar,
  Button,
  CountBadge,
  FilterChip,
  IconButton,
  ListRow,
  ProgressBar,
  RemovableChip,
  SearchField,
  SegmentedTabs,
  SwitchRow,
} from '../../components/ui';
import { STATE_OPTIONS } from '../../constants/states';
import { fillField, press, renderComponent, runAction } from '../support';

const HIDDEN = { includeHiddenElements: true };

function Stateful({ initialValue, render }) {
  const [value, setValue] = useState(initialValue);
  return render(value, setValue);
}

function renderStateful(initialValue, render) {
  return renderComponent(<Stateful initialValue={initialValue} render={render} />);
}

describe('Button', () => {
  it('runs an async action once on a double tap', async () => {
    const register = jest.fn(() => new Promise(() => {}));
    await renderComponent(<Button label="Register" onPress={register} />);
    const button = screen.getByRole('button', { name: 'Register' });

    await runAction(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(register).toHaveBeenCalledTimes(1);
    expect(button).toBeBusy();
  });

  it('accepts another tap once the action has settled', async () => {
    const register = jest.fn(async () => {});
    await renderComponent(<Button label="Register" onPress={register} />);

    await press('Register');
    await press('Register');

    expect(register).toHaveBeenCalledTimes(2);
  });

  it.each(['disabled', 'loading'])('ignores a tap while %s', async (prop) => {
    const register = jest.fn();
    await renderComponent(<Button label="Register" onPress={register} {...{ [prop]: true }} />);

    await press('Register');

    expect(register).not.toHaveBeenCalled();
  });

  it.each([
    ['primary', 1],
    ['secondary', 0],
  ])('of variant %s plays %i haptics', async (variant, expectedCount) => {
    await renderComponent(<Button label="Go" variant={variant} onPress={() => {}} />);

    await press('Go');

    expect(Haptics.impactAsync).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('FilterChip', () => {
  const renderFilter = (initialValue) =>
    renderStateful(initialValue, (value, setValue) => (
      <FilterChip
        label="State"
        placeholder="Any state"
        options={STATE_OPTIONS.slice(0, 2)}
        value={value}
        onChange={setValue}
      />
    ));

  it('shows the picked option and closes its sheet', async () => {
    await renderFilter(null);

    await press('State: Any state');
    await press('Alaska', 'radio');

    expect(screen.getByRole('button', { name: 'State: Alaska' })).toBeOnTheScreen();
    expect(screen.queryByTestId('sheet')).not.toBeOnTheScreen();
  });

  it('clears the filter', async () => {
    await renderFilter('AK');

    await press('State: Alaska');
    await press('Any state', 'radio');

    expect(screen.getByRole('button', { name: 'State: Any state' })).toBeOnTheScreen();
  });
});

it('names the filter that a RemovableChip removes', async () => {
  const remove = jest.fn();
  await renderComponent(<RemovableChip label="Valorant" onRemove={remove} />);

  await press('Remove Valorant');

  expect(remove).toHaveBeenCalled();
});

it('selects the pressed segment of SegmentedTabs', async () => {
  const options = ['Live', 'Past'].map((label) => ({ value: label, label }));
  await renderStateful('Live', (value, setValue) => (
    <SegmentedTabs options={options} value={value} onChange={setValue} />
  ));

  await press('Past', 'tab');

  expect(screen.getByRole('tab', { selected: true })).toHaveTextContent('Past');
});

it('clears a SearchField', async () => {
  await renderStateful('', (value, setValue) => (
    <SearchField placeholder="Name" value={value} onChangeText={setValue} />
  ));
  await fillField('Name', 'maya');

  await press('Clear search');

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
});

it('labels the switch of a SwitchRow with its title', async () => {
  const toggle = jest.fn();
  await renderComponent(<SwitchRow title="Messages" value={false} onChange={toggle} />);

  fireEvent(screen.getByRole('switch', { name: 'Messages' }), 'valueChange', true);

  expect(toggle).toHaveBeenCalledWith(true);
});

it("keeps a ListRow's action outside its pressable area", async () => {
  const action = <IconButton icon="bookmark" label="Save" />;
  await renderComponent(<ListRow title="Maya" onPress={() => {}} action={action} />);

  expect(screen.getByRole('button', { name: 'Maya' })).not.toContainElement(
    screen.getByRole('button', { name: 'Save' }),
  );
});

it('clamps the value of a ProgressBar', async () => {
  await renderComponent(<ProgressBar label="Upload" progress={1.2} />);

  expect(screen.getByRole('progressbar', { name: 'Upload' })).toHaveAccessibilityValue({
    now: 100,
  });
});

it('hides a CountBadge of 0', async () => {
  await renderComponent(<CountBadge count={0} />);

  expect(screen.queryByText('0')).not.toBeOnTheScreen();
});

it("shows an Avatar's initials once its image fails", async () => {
  const imageUrl = 'https://api.firstpick.test/logo.png';
  await renderComponent(<Avatar name="Lakemont State" imageUrl={imageUrl} />);
  expect(screen.queryByText('LS', HIDDEN)).not.toBeOnTheScreen();

  await runAction(() => screen.UNSAFE_getByProps({ source: imageUrl }).props.onError());

  expect(screen.getByText('LS', HIDDEN)).toBeOnTheScreen();
});
