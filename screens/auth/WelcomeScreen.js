import { Screen, ScreenTitle } from '../../components/layout';

export default function WelcomeScreen() {
  return (
    <Screen>
      <ScreenTitle title="Welcome" />
    </Screen>
  );
}
