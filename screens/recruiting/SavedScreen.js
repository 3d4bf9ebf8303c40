import { Screen, ScreenTitle } from '../../components/layout';

export default function SavedScreen() {
  return (
    <Screen>
      <ScreenTitle title="Saved" />
    </Screen>
  );
}
