import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { Screen, ScreenHeader } from '../../components/layout';
import {
  AppText,
  Divider,
  EmptyState,
  HeroCard,
  IconButton,
  ListRow,
  PagedList,
  RowGroup,
  Sheet,
  StatColumns,
} from '../../components/ui';
import { useScoreEventsQuery, useScoreSummaryQuery } from '../../hooks/scores/useScoreQueries';
import { openScreen } from '../../navigation/navigationRef';
import { BAR_MAX_FONT_SCALE } from '../../styles';
import { formatDay } from '../../utils/dates';
import { formatNumber, formatSignedNumber } from '../../utils/numbers';

const ROW_PROPS_BY_REASON = {
  tournament_win: { title: 'Tournament win', icon: 'trophy', iconColor: 'gold' },
  runner_up: { title: 'Runner-up', icon: 'medal', iconColor: 'silver' },
  semifinal: { title: 'Semifinalist', icon: 'medal', iconColor: 'bronze' },
  match_win: { title: 'Match win', icon: 'sword-cross', iconColor: 'success' },
  match_loss: { title: 'Match loss', icon: 'sword-cross', iconColor: 'dim' },
  profile_complete: { title: 'Complete profile bonus', icon: 'account-check', iconColor: 'teal' },
  correction: { title: 'Result corrected', icon: 'undo-variant', iconColor: 'accent' },
};

function PointsRow({ reason, points, date, ...rowProps }) {
  return (
    <ListRow
      {...ROW_PROPS_BY_REASON[reason]}
      trailing={
        <View>
          <AppText variant="subheading" color={points < 0 ? 'error' : 'success'} align="right">
            {formatSignedNumber(points)}
          </AppText>
          {date && (
            <AppText
              variant="small"
              color="dim"
              align="right"
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {formatDay(date)}
            </AppText>
          )}
        </View>
      }
      {...rowProps}
    />
  );
}

function ScoreEventRow({ event }) {
  const navigation = useNavigation();
  const tournamentId = event.source_tournament;

  return (
    <RowGroup>
      <PointsRow
        reason={event.reason}
        points={event.delta}
        date={event.created_at}
        subtitle={event.description}
        onPress={
          tournamentId ? () => navigation.navigate('TournamentDetail', { tournamentId }) : undefined
        }
      />
    </RowGroup>
  );
}

function ScoringRulesButton({ pointsByReason }) {
  const [isOpen, setIsOpen] = useState(false);
  const rules = Object.entries(pointsByReason).sort(([, first], [, second]) => second - first);

  return (
    <>
      <IconButton
        icon="information-outline"
        label="How scoring works"
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title="How scoring works" onClose={() => setIsOpen(false)}>
        <RowGroup>
          {rules.map(([reason, points]) => (
            <PointsRow key={reason} reason={reason} points={points} />
          ))}
        </RowGroup>
        <AppText variant="caption" color="muted">
          Placement points come on top of match points. Byes and forfeits earn none, and your score
          never drops below 0. National ranks update every hour, and a tie goes to whoever reached
          the score first.
        </AppText>
      </Sheet>
    </>
  );
}

function ScoreTotal({ summary }) {
  const earnedPoints = summary.varsity_score - summary.starting_score;
  const stats = [
    { label: 'Starting score', value: formatNumber(summary.starting_score) },
    {
      label: 'Earned',
      value: formatSignedNumber(earnedPoints),
      color: earnedPoints < 0 ? 'error' : 'success',
    },
    { label: 'Matches', value: formatNumber(summary.completed_match_count) },
  ];

  return (
    <HeroCard>
      <View>
        <AppText variant="overline" color="muted" align="center">
          Varsity Score
        </AppText>
        <AppText variant="display" align="center">
          {formatNumber(summary.varsity_score)}
        </AppText>
      </View>
      <Divider />
      <StatColumns stats={stats} />
    </HeroCard>
  );
}

export default function ScoreHistoryScreen() {
  const summary = useScoreSummaryQuery().data;
  const query = useScoreEventsQuery();

  return (
    <Screen
      scroll={false}
      updatedAt={query.dataUpdatedAt}
      header={
        <ScreenHeader
          title="How you earned it"
          right={summary && <ScoringRulesButton pointsByReason={summary.points_by_reason} />}
        />
      }
    >
      <PagedList
        query={query}
        header={summary && <ScoreTotal summary={summary} />}
        empty={
          <EmptyState
            icon="star-four-points"
            title="No points earned yet"
            message="Win tournament matches and complete your profile to raise your score."
            action={{ label: 'Find a tournament', onPress: () => openScreen('Tournaments') }}
          />
        }
        renderItem={({ item }) => <ScoreEventRow event={item} />}
      />
    </Screen>
  );
}
