import { useForm } from 'react-hook-form';

import { ChoiceField, FormScreen, SwitchField, TextField } from '../../components/forms';
import { LogoField } from '../../components/schools/LogoField';
import { OwnSchoolLoader } from '../../components/schools/OwnSchoolLoader';
import { ListRow, RowGroup } from '../../components/ui';
import { getStateName } from '../../constants/states';
import { useSchoolMutation } from '../../hooks/schools/useSchoolMutation';
import { updateSchool } from '../../services/api/schools';
import { showToast } from '../../stores/toast';
import { getGameOptions } from '../../utils/players';

const TITLE = 'Edit school';

function SchoolForm({ school, games, onSaved }) {
  const { city, offers_scholarship, scholarship_note, looking_for } = school;
  const form = useForm({
    values: { city, games: school.games, offers_scholarship, scholarship_note, looking_for },
    resetOptions: { keepDirtyValues: true },
  });
  const { control, formState } = form;
  const { dirtyFields } = formState;
  const mutation = useSchoolMutation({ mutationFn: (changes) => updateSchool(school.id, changes) });

  async function save(values) {
    // Sending only the edited fields keeps what a colleague changed meanwhile.
    const editedEntries = Object.entries(values).filter(([name]) => name in dirtyFields);
    await mutation.mutateAsync(Object.fromEntries(editedEntries));
    showToast('School updated');
    onSaved();
  }

  return (
    <FormScreen title={TITLE} form={form} onSubmit={save}>
      <RowGroup>
        <ListRow
          icon="check-decagram"
          iconColor="teal"
          title={`${school.name} · ${getStateName(school.state)}`}
          subtitle="Verified by FirstPick. Contact support to change the name or state."
        />
      </RowGroup>
      <LogoField school={school} />
      <TextField control={control} name="city" label="City" maxLength={60} autoCapitalize="words" />
      <ChoiceField
        multiple
        control={control}
        name="games"
        label="Games you compete in"
        options={getGameOptions(games)}
      />
      <RowGroup>
        <SwitchField
          control={control}
          name="offers_scholarship"
          title="We offer esports scholarships"
        />
      </RowGroup>
      <TextField
        optional
        multiline
        control={control}
        name="scholarship_note"
        label="Scholarship note"
        placeholder="Amounts, and who qualifies"
        maxLength={500}
      />
      <TextField
        optional
        multiline
        control={control}
        name="looking_for"
        label="Looking for"
        placeholder="The kind of player and student who does well on your team"
        maxLength={1000}
      />
    </FormScreen>
  );
}

export default function EditSchoolScreen({ navigation }) {
  return (
    <OwnSchoolLoader title={TITLE}>
      {(props) => <SchoolForm {...props} onSaved={() => navigation.goBack()} />}
    </OwnSchoolLoader>
  );
}
