import { Screen, ScreenTitle } from '../../components/layout';

export default function SchoolsScreen() {
  return (
    <Screen>
      <ScreenTitle title="Schools" />
    </Screen>
  );
}
