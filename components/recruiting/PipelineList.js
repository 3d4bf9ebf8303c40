import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getStage, STAGES } from '../../constants/stages';
import { openPlayerSearch } from '../../hooks/recruiting/openPlayerSearch';
import { useExportPipeline } from '../../hooks/recruiting/useExportPipeline';
import {
  usePipelineQuery,
  useSavedPlayersQuery,
} from '../../hooks/recruiting/useRecruitingQueries';
import { useRefetchActiveQueries } from '../../hooks/useRefetchActiveQueries';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { showToast } from '../../stores/toast';
import { formatNumber } from '../../utils/numbers';
import { Screen } from '../layout';
import {
  AppText,
  Button,
  ChipTabs,
  EmptyState,
  Icon,
  IconButton,
  PagedList,
  Row,
  SkeletonCards,
  TextLink,
} from '../ui';
import { SavedPlayerCard } from './SavedPlayerCard';

const MIN_COMPARED_PLAYERS = 2;
const MAX_COMPARED_PLAYERS = 3;

function StageTabs({ pipeline, stage, onChange }) {
  const options = [
    { value: null, label: `All · ${formatNumber(pipeline.player_ids.length)}` },
    ...STAGES.map(({ value, label }) => ({
      value,
      label: `${label} · ${formatNumber(pipeline.stage_counts[value])}`,
    })),
  ];
  return <ChipTabs label="Stage" options={options} value={stage} onChange={onChange} />;
}

function PipelineActions({ playerCount, onCompare }) {
  const exportMutation = useExportPipeline();
  return (
    <Row spread wrap>
      <Row gap="xs">
        <Icon name="lock-outline" size={14} color="dim" />
        <AppText variant="caption" color="dim">
          Private
        </AppText>
      </Row>
      <Row gap="lg">
        {playerCount >= MIN_COMPARED_PLAYERS && (
          <TextLink icon="compare-horizontal" label="Compare" onPress={onCompare} />
        )}
        <TextLink
          icon="export-variant"
          label={exportMutation.isPending ? 'Exporting…' : 'Export CSV'}
          disabled={exportMutation.isPending}
          onPress={() => exportMutation.mutate()}
        />
      </Row>
    </Row>
  );
}

function CompareBar({ playerIds, onClose }) {
  const navigation = useNavigation();
  const isReady = playerIds.length >= MIN_COMPARED_PLAYERS;

  function openComparison() {
    onClose();
    navigation.navigate('ComparePlayers', { playerIds: playerIds.join(',') });
  }

  return (
    <Row>
      <Button variant="secondary" label="Cancel" onPress={onClose} />
      <Button
        label={isReady ? `Compare ${playerIds.length} players` : 'Pick 2 or 3 players'}
        disabled={!isReady}
        onPress={openComparison}
        style={styles.fill}
      />
    </Row>
  );
}

function NoSavedPlayers({ stage, onShowAll }) {
  if (stage) {
    return (
      <EmptyState
        icon="bookmark-outline"
        title={`Nobody in ${getStage(stage).label}`}
        message="Use the note button on a saved player to change their stage."
        action={{ label: 'Show all stages', variant: 'secondary', onPress: onShowAll }}
      />
    );
  }
  return (
    <EmptyState
      icon="bookmark-outline"
      title="No saved players"
      message="Bookmark a player to track them from prospect to commitment."
      action={{ label: 'Search players', onPress: () => openPlayerSearch() }}
    />
  );
}

/** The Players half of the Saved tab. `tabs` go above the list. A null `stage` lists all. */
export function PipelineList({ tabs, stage, onStageChange }) {
  const query = useSavedPlayersQuery(stage);
  const pipelineQuery = usePipelineQuery();
  const refetchActiveQueries = useRefetchActiveQueries();
  // Null unless the recruiter is picking players to compare.
  const [pickedIds, setPickedIds] = useState(null);
  const playerCount = pipelineQuery.data?.player_ids.length ?? 0;
  useRefetchOnFocus(pipelineQuery);

  function togglePicked(playerId) {
    if (pickedIds.includes(playerId)) setPickedIds(pickedIds.filter((id) => id !== playerId));
    else if (pickedIds.length < MAX_COMPARED_PLAYERS) setPickedIds([...pickedIds, playerId]);
    else showToast('You can compare up to three players.', { tone: 'info' });
  }

  function getPickerProps({ id, display_name: name }) {
    const isPicked = pickedIds.includes(id);
    return {
      role: 'checkbox',
      'aria-checked': isPicked,
      'aria-label': name,
      highlighted: isPicked,
      onPress: () => togglePicked(id),
      action: (
        <IconButton
          aria-hidden
          tabIndex={-1}
          icon={isPicked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isPicked ? 'accent' : 'dim'}
          onPress={() => togglePicked(id)}
        />
      ),
    };
  }

  const header = (
    <>
      {tabs}
      {playerCount > 0 && (
        <>
          <StageTabs pipeline={pipelineQuery.data} stage={stage} onChange={onStageChange} />
          <PipelineActions playerCount={playerCount} onCompare={() => setPickedIds([])} />
        </>
      )}
    </>
  );

  return (
    <Screen
      scroll={false}
      updatedAt={query.dataUpdatedAt}
      footer={pickedIds && <CompareBar playerIds={pickedIds} onClose={() => setPickedIds(null)} />}
    >
      <PagedList
        query={query}
        header={header}
        empty={<NoSavedPlayers stage={stage} onShowAll={() => onStageChange(null)} />}
        skeleton={<SkeletonCards count={4} />}
        onRefresh={refetchActiveQueries}
        extraData={pickedIds}
        renderItem={({ item }) => (
          <SavedPlayerCard savedPlayer={item} {...(pickedIds && getPickerProps(item.player))} />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
