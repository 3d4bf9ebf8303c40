import { fireEvent, screen } from '@testing-library/react-native';

import { Screen, ScreenHeader } from '../../components/layout';
import { AppText } from '../../components/ui';
import { renderComponent } from '../support';

it("shows the header's scrolledTitle only after the hero has scrolled away", async () => {
  await renderComponent(
    <Screen header={<ScreenHeader scrolledTitle="Maya O." />} hero={<AppText>Hero</AppText>} />,
  );
  expect(screen.queryByText('Maya O.')).toBeNull();

  fireEvent.scroll(screen.getByText('Hero'), { nativeEvent: { contentOffset: { y: 200 } } });

  expect(screen.getByRole('heading', { name: 'Maya O.' })).toBeOnTheScreen();
});
