import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useMatchMutation } from '../../hooks/tournaments/useMatchMutation';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { reportScore } from '../../services/api/matches';
import { showToast } from '../../stores/toast';
import { FormError } from '../forms';
import { getScoreValues, parseScoreValues, ScoreFields } from './ScoreFields';
import { AppText, Button, Column, Sheet } from '../ui';

function ScoreReportForm({ match, ownReport, onClose }) {
  const form = useForm({ defaultValues: getScoreValues(ownReport ?? match) });
  const sendReport = useMatchMutation(match.id, reportScore);
  const submit = useFormSubmit(form, async (values) => {
    await sendReport(parseScoreValues(values));
    onClose();
    showToast('Score sent');
  });

  return (
    <>
      <AppText color="muted">
        Enter the final score. It counts once an organizer confirms it.
      </AppText>
      <ScoreFields control={form.control} match={match} />
      <Column gap="sm">
        <FormError control={form.control} />
        <Button label="Send score" onPress={submit} />
      </Column>
    </>
  );
}

export function ScoreReportButton({ match, viewerId }) {
  const [isOpen, setIsOpen] = useState(false);
  const ownReport = match.score_reports.find((report) => report.player_id === viewerId);
  const close = () => setIsOpen(false);

  return (
    <>
      <Button
        label={ownReport ? 'Change my score' : 'Report score'}
        variant={ownReport ? 'secondary' : 'primary'}
        icon="scoreboard-outline"
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title="Report the score" onClose={close}>
        <ScoreReportForm match={match} ownReport={ownReport} onClose={close} />
      </Sheet>
    </>
  );
}
