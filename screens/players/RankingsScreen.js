import { Screen, ScreenTitle } from '../../components/layout';

export default function RankingsScreen() {
  return (
    <Screen>
      <ScreenTitle title="Rankings" />
    </Screen>
  );
}
