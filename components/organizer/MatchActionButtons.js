import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useMatchActions } from '../../hooks/organizer/useMatchActions';
import { spacing } from '../../styles';
import { isPlayable } from '../../utils/matches';
import { Button, Row } from '../ui';

/**
 * The next steps for a match that waits for an Organizer. It renders nothing for any other.
 * `onForfeit` adds a Forfeit button.
 */
export function MatchActionButtons({ match, onEnterScore, onForfeit, compact = false }) {
  const navigation = useNavigation();
  const { startMatch, confirmAgreedScore } = useMatchActions(match);

  if (match.state === 'disputed') {
    return (
      <Button
        label="Resolve dispute"
        icon="gavel"
        compact={compact}
        onPress={() => navigation.navigate('ResolveMatch', { matchId: match.id })}
      />
    );
  }
  if (!isPlayable(match)) return null;

  const isAgreed = match.report_status === 'agreed';
  const shared = { compact, style: styles.button };
  return (
    <Row wrap>
      {onForfeit && !isAgreed && (
        <Button variant="secondary" label="Forfeit" onPress={() => onForfeit(match)} {...shared} />
      )}
      {match.state === 'ready' && match.report_status === 'none' && (
        <Button variant="secondary" label="Start" onPress={startMatch} {...shared} />
      )}
      <Button
        variant={isAgreed ? 'secondary' : 'primary'}
        label="Enter score"
        onPress={() => onEnterScore(match)}
        {...shared}
      />
      {isAgreed && (
        <Button
          variant="register"
          label="Confirm"
          icon="check"
          onPress={confirmAgreedScore}
          {...shared}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
