import { useForm, useWatch } from 'react-hook-form';

import { ChoiceField, FormScreen, TextField } from '../../components/forms';
import { OpenDispute, ScoreReports } from '../../components/organizer/MatchEvidence';
import { MatchSummaryCard } from '../../components/organizer/MatchSummaryCard';
import { QueryScreen } from '../../components/layout';
import {
  getScoreValues,
  parseScoreValues,
  ScoreFields,
} from '../../components/matches/ScoreFields';
import { SkeletonFields } from '../../components/ui';
import { useOrganizerMutation } from '../../hooks/organizer/useOrganizerMutation';
import { useFreshMatchQuery, usePinnedMatch } from '../../hooks/organizer/usePinnedMatch';
import { useConfirm } from '../../hooks/useConfirm';
import { previewRuling, resolveMatch } from '../../services/api/organizerMatches';
import { showToast } from '../../stores/toast';
import { formatCount } from '../../utils/numbers';
import { describePosition, describeResult } from '../../utils/matches';
import { getForfeitOptions } from '../../utils/organizerLabels';

const DECISIONS = {
  uphold: {
    label: 'Uphold',
    hint: 'The result stands, and the bracket goes on.',
    submitLabel: 'Uphold result',
    buildRuling: () => ({}),
  },
  score: {
    label: 'New score',
    hint: 'If the winner changes, so do the points and the next round.',
    submitLabel: 'Save correction',
    buildRuling: parseScoreValues,
  },
  forfeit: {
    label: 'Forfeit',
    hint: 'Match points are taken back.',
    submitLabel: 'Save forfeit',
    buildRuling: ({ forfeit }) => ({ forfeit }),
  },
  replay: {
    label: 'Replay',
    hint: 'The result and its points are taken back, and the two play again.',
    submitLabel: 'Order replay',
    buildRuling: () => ({ replay: true }),
  },
};

function getDecisionOptions(match) {
  return Object.entries(DECISIONS)
    .filter(([value]) => value !== 'uphold' || match.state === 'disputed')
    .map(([value, { label }]) => ({ value, label }));
}

function buildVoidConfirmation(voidedMatches) {
  const lines = voidedMatches.map(
    (match) => `• ${describePosition(match)}: ${describeResult(match)}`,
  );
  return {
    title: `Void ${formatCount(voidedMatches.length, 'later result')}?`,
    message: `${lines.join('\n')}\n\nTheir points, and any placement awards, are taken back.`,
    confirmLabel: 'Void and save',
    destructive: true,
  };
}

function RulingForm({ openedMatch, onSaved }) {
  const { match, sendChange } = usePinnedMatch(openedMatch);
  const form = useForm({
    defaultValues: {
      decision: getDecisionOptions(match)[0].value,
      ...getScoreValues(match),
      forfeit: null,
      note: '',
    },
  });
  const decision = useWatch({ control: form.control, name: 'decision' });
  const confirm = useConfirm();
  const sendRuling = useOrganizerMutation(resolveMatch);

  async function saveRuling(values) {
    const ruling = DECISIONS[values.decision].buildRuling(values);
    const { voided_matches: voidedMatches } = await previewRuling({ matchId: match.id, ...ruling });
    const voidsResults = voidedMatches.length > 0;
    if (voidsResults && !(await confirm(buildVoidConfirmation(voidedMatches)))) return;

    await sendChange(sendRuling, {
      ...ruling,
      note: values.note,
      void_later_results: voidsResults,
    });
    showToast('The players have your decision');
    onSaved();
  }

  return (
    <FormScreen
      title={match.state === 'disputed' ? 'Resolve dispute' : 'Correct result'}
      form={form}
      submitLabel={DECISIONS[decision].submitLabel}
      onSubmit={saveRuling}
    >
      <MatchSummaryCard match={match} />
      <OpenDispute match={match} />
      <ScoreReports match={match} />
      <ChoiceField
        control={form.control}
        name="decision"
        label="Decision"
        options={getDecisionOptions(match)}
        hint={DECISIONS[decision].hint}
      />
      {decision === 'score' && <ScoreFields control={form.control} match={match} />}
      {decision === 'forfeit' && (
        <ChoiceField
          control={form.control}
          name="forfeit"
          label="Who forfeits"
          options={getForfeitOptions(match)}
          rules={{ required: 'Pick who forfeits.' }}
        />
      )}
      <TextField
        control={form.control}
        name="note"
        label="Note"
        hint="Both players see this."
        multiline
        maxLength={500}
        rules={{ required: 'Add a note for the players.' }}
      />
    </FormScreen>
  );
}

export default function ResolveMatchScreen({ navigation, route }) {
  return (
    <QueryScreen
      title="Review result"
      query={useFreshMatchQuery(route.params.matchId)}
      skeleton={<SkeletonFields />}
    >
      {(match) => <RulingForm openedMatch={match} onSaved={navigation.goBack} />}
    </QueryScreen>
  );
}
