import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../ui';

/** The server answers alike for a private profile and a deleted one, so the text covers both. */
export function HiddenProfile() {
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="shield-lock-outline"
      title="This profile isn't public"
      message="The player shares it only with verified coaches, or has left FirstPick. Their results stay in the brackets."
      action={{ label: 'Go back', variant: 'secondary', onPress: () => navigation.goBack() }}
    />
  );
}
