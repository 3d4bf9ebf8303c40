import { Screen, ScreenTitle } from '../../components/layout';

export default function PlayerHomeScreen() {
  return (
    <Screen>
      <ScreenTitle title="Home" />
    </Screen>
  );
}
