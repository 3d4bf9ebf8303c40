import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { formatSignedNumber } from '../../utils/numbers';
import { AppText, Badge, Column, Icon, ListRow, ProgressBar, Row, RowGroup } from '../ui';

const STEPS = [
  { key: 'has_gpa', title: 'Add your GPA', route: 'EditProfile' },
  { key: 'has_game_entry', title: 'Add a game and your rank', route: 'EditGameEntry' },
  { key: 'has_ready_clip', title: 'Add a highlight clip', route: 'ClipUpload' },
];

/** The three conditions of the profile bonus. `bonus` says which are met. */
export function BonusChecklist({ bonus, points }) {
  const navigation = useNavigation();
  const doneCount = STEPS.filter(({ key }) => bonus[key]).length;
  const progressText = `${doneCount} of ${STEPS.length} done`;

  return (
    <RowGroup>
      <Column gap="sm" style={styles.header}>
        <Row spread wrap>
          <AppText role="heading" variant="subheading">
            Complete your profile
          </AppText>
          <Badge icon="star-four-points" label={formatSignedNumber(points)} tone="warning" />
        </Row>
        <ProgressBar progress={doneCount / STEPS.length} label={progressText} />
        <AppText variant="caption" color="dim">
          {progressText}. Finish all three for a one-time bonus.
        </AppText>
      </Column>
      {STEPS.map(({ key, title, route }) => (
        <ListRow
          key={key}
          title={title}
          leading={
            bonus[key] ? (
              <Icon name="check-circle" size={22} color="success" label="Done" />
            ) : (
              <Icon name="circle-outline" size={22} color="dim" />
            )
          }
          onPress={bonus[key] ? undefined : () => navigation.navigate(route)}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: { padding: 14 },
});
