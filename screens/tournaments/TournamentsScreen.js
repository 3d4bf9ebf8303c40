import { Screen, ScreenTitle } from '../../components/layout';

export default function TournamentsScreen() {
  return (
    <Screen>
      <ScreenTitle title="Tournaments" />
    </Screen>
  );
}
