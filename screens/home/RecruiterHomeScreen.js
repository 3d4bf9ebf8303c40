import { Screen, ScreenTitle } from '../../components/layout';
import { RecruiterStatusSection } from '../../components/recruiters/RecruiterStatusSection';

export default function RecruiterHomeScreen() {
  return (
    <Screen>
      <ScreenTitle title="Home" />
      <RecruiterStatusSection />
    </Screen>
  );
}
