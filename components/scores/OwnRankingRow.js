import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useRankSync, useScoreSummaryQuery } from '../../hooks/scores/useScoreQueries';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { spacing } from '../../styles';
import { formatRankChange } from '../../utils/players';
import { getUnrankedHint } from '../../utils/scores';
import { RankingRow } from './RankingRow';

/** The signed-in player's row, pinned below the rankings that were computed at `computedAt`. */
export function OwnRankingRow({ player, computedAt }) {
  const navigation = useNavigation();
  const query = useScoreSummaryQuery();
  useRefetchOnFocus(query);
  useRankSync(computedAt);
  if (!query.data) return null;
  const { ranking } = query.data;

  return (
    <View style={styles.bar}>
      <RankingRow
        highlighted
        pinned
        nationalRank={ranking?.national_rank ?? null}
        name={player.display_name}
        title={ranking ? 'You' : 'You · Unranked'}
        subtitle={ranking ? formatRankChange(ranking.rank_change) : getUnrankedHint(query.data)}
        score={(ranking ?? query.data).varsity_score}
        onPress={() => navigation.navigate('ScoreHistory')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
