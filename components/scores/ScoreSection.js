import { useScoreSummaryQuery } from '../../hooks/scores/useScoreQueries';
import { openScreen } from '../../navigation/navigationRef';
import { getUnrankedHint } from '../../utils/scores';
import { ListRow, QueryView, RowGroup } from '../ui';
import { BonusChecklist } from './BonusChecklist';
import { ScoreHero, ScoreHeroSkeleton } from './ScoreHero';

function UnrankedNotice({ summary }) {
  const hasPlayed = summary.completed_match_count > 0;

  return (
    <RowGroup>
      <ListRow
        icon="podium"
        iconColor="gold"
        title={hasPlayed ? 'Your rank is on its way' : 'Get your national rank'}
        subtitle={getUnrankedHint(summary)}
        onPress={hasPlayed ? undefined : () => openScreen('Tournaments')}
      />
    </RowGroup>
  );
}

/** The top of Player Home: the score hero, then the player's next steps. */
export function ScoreSection() {
  return (
    <QueryView query={useScoreSummaryQuery()} compact skeleton={<ScoreHeroSkeleton />}>
      {(summary) => (
        <>
          <ScoreHero summary={summary} />
          {!summary.ranking && <UnrankedNotice summary={summary} />}
          {!summary.bonus.is_granted && (
            <BonusChecklist
              bonus={summary.bonus}
              points={summary.points_by_reason.profile_complete}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
