import { useForm } from 'react-hook-form';

import {
  ChoiceField,
  FormScreen,
  SelectField,
  SwitchField,
  TextField,
} from '../../components/forms';
import { LogoField } from '../../components/schools/LogoField';
import { EditableSchoolLoader } from '../../components/schools/EditableSchoolLoader';
import { ListRow, RowGroup } from '../../components/ui';
import { getStateName, STATE_OPTIONS } from '../../constants/states';
import { useSchoolMutation } from '../../hooks/schools/useSchoolMutation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { updateSchool } from '../../services/api/schools';
import { showToast } from '../../stores/toast';
import { getGameOptions } from '../../utils/players';

const TITLE = 'Edit school';

/** Only an Organizer changes the name and state. */
function IdentityFields({ school, control }) {
  if (useCurrentUser().role === 'organizer') {
    return (
      <>
        <TextField
          control={control}
          name="name"
          label="Name"
          maxLength={120}
          autoCapitalize="words"
          rules={{ required: "Enter the school's full name." }}
        />
        <SelectField control={control} name="state" label="State" options={STATE_OPTIONS} />
      </>
    );
  }
  return (
    <RowGroup>
      <ListRow
        icon="check-decagram"
        iconColor="teal"
        title={`${school.name} · ${getStateName(school.state)}`}
        subtitle="Verified by FirstPick. Contact support to change the name or state."
      />
    </RowGroup>
  );
}

function SchoolForm({ school, games, onSaved }) {
  const { name, state, city, offers_scholarship, scholarship_note, looking_for } = school;
  const form = useForm({
    values: {
      name,
      state,
      city,
      games: school.games,
      offers_scholarship,
      scholarship_note,
      looking_for,
    },
    resetOptions: { keepDirtyValues: true },
  });
  const { control, formState } = form;
  const { dirtyFields } = formState;
  const mutation = useSchoolMutation({ mutationFn: (changes) => updateSchool(school.id, changes) });

  async function save(values) {
    // Sending only the edited fields keeps what a colleague changed meanwhile.
    const editedEntries = Object.entries(values).filter(([key]) => key in dirtyFields);
    await mutation.mutateAsync(Object.fromEntries(editedEntries));
    showToast('School updated');
    onSaved();
  }

  return (
    <FormScreen title={TITLE} form={form} onSubmit={save}>
      <IdentityFields school={school} control={control} />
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

export default function EditSchoolScreen({ navigation, route }) {
  return (
    <EditableSchoolLoader title={TITLE} schoolId={route.params?.schoolId}>
      {(props) => <SchoolForm {...props} onSaved={() => navigation.goBack()} />}
    </EditableSchoolLoader>
  );
}
