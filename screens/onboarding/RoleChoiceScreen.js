import { StyleSheet, View } from 'react-native';

import { WordmarkHeader } from '../../components/auth/WordmarkHeader';
import { Screen, ScreenTitle } from '../../components/layout';
import { RoleCard } from '../../components/onboarding/RoleCard';
import { AppText, Button } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { signOut } from '../../services/session';
import { gradients, spacing } from '../../styles';

export default function RoleChoiceScreen({ navigation }) {
  const { email } = useCurrentUser();

  return (
    <Screen header={<WordmarkHeader />} backdrop={gradients.playerHeader}>
      <ScreenTitle title="What brings you here?" subtitle="You can't switch roles later." />
      <RoleCard
        title="I'm a player"
        description="A student who wants to play in college"
        icon="controller"
        gradient={gradients.violet}
        benefits={[
          'Show your ranks, stats and highlights',
          'Play tournaments for a national rank',
          'Message college coaches',
        ]}
        onPress={() => navigation.navigate('PlayerOnboarding')}
      />
      <RoleCard
        title="I'm a recruiter"
        description="A coach or staff member at a college"
        icon="school"
        gradient={gradients.blue}
        benefits={[
          'Search by game, rank and GPA',
          'Scout live tournaments',
          "Message players once you're verified",
        ]}
        onPress={() => navigation.navigate('RecruiterOnboarding')}
      />
      <View style={styles.account}>
        <AppText variant="caption" color="dim" align="center">
          {email ? `Signed in as ${email}` : 'Signed in with Apple'}
        </AppText>
        <Button variant="text" label="Use another account" onPress={signOut} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  account: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: spacing.sm },
});
