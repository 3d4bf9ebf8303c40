import { Screen, ScreenTitle } from '../../components/layout';

export default function ConsoleScreen() {
  return (
    <Screen>
      <ScreenTitle title="Console" />
    </Screen>
  );
}
