import { Screen, ScreenTitle } from '../../components/layout';

export default function InboxScreen() {
  return (
    <Screen>
      <ScreenTitle title="Inbox" />
    </Screen>
  );
}
