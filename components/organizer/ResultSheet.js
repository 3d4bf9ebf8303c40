import { useForm } from 'react-hook-form';

import { useOrganizerMutation } from '../../hooks/organizer/useOrganizerMutation';
import { usePinnedMatch } from '../../hooks/organizer/usePinnedMatch';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { postRunningScore, recordResult } from '../../services/api/organizerMatches';
import { showToast } from '../../stores/toast';
import { describePosition, describeScore } from '../../utils/matches';
import { FormError } from '../forms';
import { Button, Column, Sheet } from '../ui';
import { ScoreReports } from './MatchEvidence';
import { getScoreValues, parseScoreValues, ScoreFields } from '../matches/ScoreFields';

function ResultForm({ openedMatch, onClose }) {
  const { match, sendChange } = usePinnedMatch(openedMatch);
  const form = useForm({ defaultValues: getScoreValues(match) });
  const sendResult = useOrganizerMutation(recordResult);
  const sendRunningScore = useOrganizerMutation(postRunningScore);

  async function saveScore(send, score, successMessage) {
    await sendChange(send, score);
    onClose();
    showToast(successMessage);
  }

  const saveResult = useFormSubmit(form, (values) => {
    const score = parseScoreValues(values);
    return saveScore(sendResult, score, describeScore(match, score));
  });
  const saveRunningScore = useFormSubmit(form, (values) =>
    saveScore(sendRunningScore, parseScoreValues(values), 'Running score posted'),
  );

  return (
    <>
      <ScoreReports match={match} />
      <ScoreFields control={form.control} match={match} />
      <Column gap="sm">
        <FormError control={form.control} />
        <Button label="Save final result" icon="flag-checkered" onPress={saveResult} />
        <Button variant="secondary" label="Post as running score" onPress={saveRunningScore} />
      </Column>
    </>
  );
}

/** `sheet` is a `useSheetTarget` whose target is a match. */
export function ResultSheet({ sheet }) {
  const { target: match, isOpen, close } = sheet;

  return (
    <Sheet visible={isOpen} title={match ? describePosition(match) : ''} onClose={close}>
      {match && (
        <ResultForm key={`${match.id}:${match.version}`} openedMatch={match} onClose={close} />
      )}
    </Sheet>
  );
}
