import { Screen, ScreenTitle } from '../../components/layout';

export default function RecruiterHomeScreen() {
  return (
    <Screen>
      <ScreenTitle title="Home" />
    </Screen>
  );
}
