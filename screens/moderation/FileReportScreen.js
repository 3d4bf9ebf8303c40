import { useForm } from 'react-hook-form';

import { ChoiceField, FormScreen, TextField } from '../../components/forms';
import { Notice } from '../../components/ui';
import { REPORT_TARGETS } from '../../constants/reports';
import { fileReport } from '../../services/api/moderation';
import { showToast } from '../../stores/toast';

const MAX_DETAILS_LENGTH = 900;
const PRIVACY_NOTES = {
  message: 'FirstPick staff will read this message and the few around it.',
  user: "Only FirstPick staff will see your report. It doesn't include your messages: to show us one, tap it in the conversation and choose Report message.",
};

export default function FileReportScreen({ navigation, route }) {
  const { targetType, targetId } = route.params;
  const target = REPORT_TARGETS[targetType];
  const form = useForm({ defaultValues: { category: null, details: '' } });

  async function sendReport({ category, details }) {
    const reason = [category, details.trim()].filter(Boolean).join(': ');
    await fileReport({ target_type: targetType, target_id: targetId, reason });
    showToast("Report sent. We'll tell you once we've looked at it.");
    navigation.goBack();
  }

  return (
    <FormScreen
      title={`Report ${target.name.toLowerCase()}`}
      form={form}
      onSubmit={sendReport}
      submitLabel="Send report"
    >
      <Notice
        icon="shield-check"
        title="They won't be told who reported"
        message={PRIVACY_NOTES[targetType] ?? 'Only FirstPick staff will see your report.'}
      />
      <ChoiceField
        control={form.control}
        name="category"
        label="What's wrong?"
        options={target.reasons.map((reason) => ({ value: reason, label: reason }))}
        rules={{ required: 'Choose a reason.' }}
      />
      <TextField
        control={form.control}
        name="details"
        label="Tell us more"
        hint="If someone is in danger, call 911."
        optional
        multiline
        maxLength={MAX_DETAILS_LENGTH}
      />
    </FormScreen>
  );
}
