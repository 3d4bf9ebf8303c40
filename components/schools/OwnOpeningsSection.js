import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { openPlayerSearch } from '../../hooks/recruiting/openPlayerSearch';
import { formatOpeningTitle } from '../../utils/schools';
import { Button, EmptyState, Row, Section } from '../ui';
import { OpeningCard } from './OpeningCard';

/** The openings of the viewer's own school, with the actions of a verified recruiter. */
export function OwnOpeningsSection({ openings }) {
  const navigation = useNavigation();
  const addAction = {
    label: 'Add opening',
    icon: 'plus',
    onPress: () => navigation.navigate('EditOpening'),
  };
  return (
    <Section title="Openings" action={openings.length > 0 && addAction}>
      {openings.length === 0 && (
        <EmptyState
          compact
          icon="account-plus-outline"
          title="List what you need"
          message="Players see how they measure up, and you get the matching search in one tap."
          action={addAction}
        />
      )}
      {openings.map((opening) => (
        <OpeningCard key={opening.id} opening={opening}>
          <Row wrap>
            <Button
              compact
              label="Find players"
              aria-label={`Find players for the ${formatOpeningTitle(opening)}`}
              icon="account-search"
              onPress={() => openPlayerSearch(opening.criteria)}
              style={styles.mainAction}
            />
            <Button
              compact
              variant="secondary"
              label="Edit"
              aria-label={`Edit the ${formatOpeningTitle(opening)}`}
              onPress={() => navigation.navigate('EditOpening', { openingId: opening.id })}
            />
          </Row>
        </OpeningCard>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  mainAction: { flexGrow: 1 },
});
