import { Screen, ScreenTitle } from '../../components/layout';

export default function RoleChoiceScreen() {
  return (
    <Screen>
      <ScreenTitle title="Join" />
    </Screen>
  );
}
