import { Screen, ScreenTitle } from '../../components/layout';

export default function PlayersScreen() {
  return (
    <Screen>
      <ScreenTitle title="Players" />
    </Screen>
  );
}
