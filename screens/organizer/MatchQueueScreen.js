import { useState } from 'react';

import { QueryScreen, Screen } from '../../components/layout';
import { ForfeitSheet } from '../../components/organizer/ForfeitSheet';
import { QueueMatchCard } from '../../components/organizer/QueueMatchCard';
import { ResultSheet } from '../../components/organizer/ResultSheet';
import {
  Button,
  ChipTabs,
  EmptyState,
  PagedList,
  SearchField,
  SkeletonCards,
} from '../../components/ui';
import { useMatchQueueQuery, useQueueCountsQuery } from '../../hooks/organizer/useMatchQueue';
import { useOrganizerAction } from '../../hooks/organizer/useOrganizerMutation';
import { useConfirm } from '../../hooks/useConfirm';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useSheetTarget } from '../../hooks/useSheetTarget';
import { startReadyMatches } from '../../services/api/organizerTournaments';
import { formatCount, formatNumber } from '../../utils/numbers';
import { MATCH_QUEUES } from '../../utils/organizerLabels';

const TITLE = 'Match queue';
const QUEUE_NAMES = Object.keys(MATCH_QUEUES);
const SKELETON = <SkeletonCards height={170} />;

const findMostUrgentQueue = (counts) => QUEUE_NAMES.find((queue) => counts[queue] > 0);

function StartAllButton({ tournamentId, readyCount, onStarted }) {
  const confirm = useConfirm();
  const sendStart = useOrganizerAction(startReadyMatches);
  const matches = formatCount(readyCount, 'match', 'matches');

  async function confirmStart() {
    const isConfirmed = await confirm({
      title: `Start ${matches}?`,
      message: 'Every ready match shows as live in the bracket.',
      confirmLabel: 'Start matches',
    });
    if (isConfirmed && (await sendStart(tournamentId, 'The matches are live'))) onStarted();
  }

  return <Button label={`Start all ${matches}`} icon="play" onPress={confirmStart} />;
}

function EmptyQueue({ queue, counts, onSelectQueue }) {
  const { icon, emptyTitle } = MATCH_QUEUES[queue];
  const nextQueue = findMostUrgentQueue({ ...counts, [queue]: 0 });

  return (
    <EmptyState
      icon={icon}
      title={emptyTitle}
      message="This list updates by itself."
      action={
        nextQueue && {
          label: `Go to ${MATCH_QUEUES[nextQueue].label}`,
          onPress: () => onSelectQueue(nextQueue),
        }
      }
    />
  );
}

function MatchQueue({ tournamentId, initialQueue, counts }) {
  const [queue, setQueue] = useState(initialQueue);
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  // A search covers every state, so that one player's matches can be found wherever they are.
  const filters = searchText ? { q: searchText } : { queue };
  const query = useMatchQueueQuery({ tournament_id: tournamentId, ...filters });
  const resultSheet = useSheetTarget();
  const forfeitSheet = useSheetTarget();
  const queueOptions = QUEUE_NAMES.map((name) => ({
    value: name,
    label: `${MATCH_QUEUES[name].label} · ${formatNumber(counts[name])}`,
  }));
  const canStartAll = tournamentId && filters.queue === 'ready' && counts.ready > 1;

  return (
    <Screen
      title={TITLE}
      scroll={false}
      updatedAt={query.dataUpdatedAt}
      footer={
        canStartAll && (
          <StartAllButton
            tournamentId={tournamentId}
            readyCount={counts.ready}
            onStarted={() => setQueue('live')}
          />
        )
      }
    >
      <PagedList
        query={query}
        gap="md"
        header={
          <>
            <SearchField
              value={text}
              onChangeText={setText}
              placeholder="Find a player's matches"
              maxLength={40}
            />
            {!searchText && (
              <ChipTabs label="Queue" options={queueOptions} value={queue} onChange={setQueue} />
            )}
          </>
        }
        skeleton={SKELETON}
        empty={
          searchText ? (
            <EmptyState
              icon="magnify"
              title="No matches found"
              message="Check the spelling of the gamer tag."
            />
          ) : (
            <EmptyQueue queue={queue} counts={counts} onSelectQueue={setQueue} />
          )
        }
        renderItem={({ item }) => (
          <QueueMatchCard
            match={item}
            showsTournament={!tournamentId}
            onEnterScore={resultSheet.open}
            onForfeit={forfeitSheet.open}
          />
        )}
      />
      <ResultSheet sheet={resultSheet} />
      <ForfeitSheet sheet={forfeitSheet} />
    </Screen>
  );
}

export default function MatchQueueScreen({ route }) {
  const { tournamentId, queue } = route.params ?? {};

  return (
    <QueryScreen title={TITLE} query={useQueueCountsQuery(tournamentId)} skeleton={SKELETON}>
      {(counts) => (
        <MatchQueue
          tournamentId={tournamentId}
          initialQueue={
            QUEUE_NAMES.includes(queue) ? queue : (findMostUrgentQueue(counts) ?? 'ready')
          }
          counts={counts}
        />
      )}
    </QueryScreen>
  );
}
