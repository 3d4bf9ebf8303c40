import { useNavigation } from '@react-navigation/native';

import { isPlayable } from '../../utils/matches';
import { Card, Icon, Touchable } from '../ui';
import { MatchActionButtons } from './MatchActionButtons';
import { OpenDispute, ScoreReports } from './MatchEvidence';
import { MatchSummary } from './MatchSummaryCard';

export function QueueMatchCard({ match, showsTournament, onEnterScore, onForfeit }) {
  const navigation = useNavigation();

  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}>
        <MatchSummary
          match={match}
          showsTournament={showsTournament}
          trailing={<Icon name="chevron-right" size={20} color="dim" />}
        />
      </Touchable>
      <OpenDispute match={match} />
      {isPlayable(match) && <ScoreReports match={match} />}
      {/* The key keeps a recycled list cell from inheriting another match's busy button. */}
      <MatchActionButtons
        key={match.id}
        compact
        match={match}
        onEnterScore={onEnterScore}
        onForfeit={onForfeit}
      />
    </Card>
  );
}
