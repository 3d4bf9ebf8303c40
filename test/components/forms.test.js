import { useNavigation } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import {
  CheckboxField,
  ChoiceField,
  FormScreen,
  SelectField,
  TextField,
} from '../../components/forms';
import { ApiError, createOfflineError, createTimeoutError } from '../../services/api/errors';
import { fillField, getCurrentRoute, press, renderComponent, selectOption } from '../support';

const YEAR_OPTIONS = [2027, 2028].map((year) => ({ value: year, label: `Class of ${year}` }));
const ROLE_OPTIONS = ['Duelist', 'Sentinel'].map((role) => ({ value: role, label: role }));
const DEFAULT_VALUES = {
  gamer_tag: 'mayflick',
  bio: '',
  visibility: 'public',
  grad_year: null,
  main_role: null,
  roles: [],
  accepts_terms: false,
  game_entries: [{ rank_label: '' }],
};

function ProfileForm({ onSave }) {
  const navigation = useNavigation();
  const form = useForm({ defaultValues: DEFAULT_VALUES });
  const { control } = form;

  async function save(values) {
    await onSave(values);
    navigation.goBack();
  }

  return (
    <FormScreen title="Edit profile" form={form} onSubmit={save}>
      <TextField
        control={control}
        name="gamer_tag"
        label="Gamer tag"
        rules={{ required: 'Enter a gamer tag.' }}
      />
      <TextField control={control} name="bio" label="Bio" multiline maxLength={10} />
      <TextField control={control} name="game_entries.0.rank_label" label="Rank" />
      <SelectField control={control} name="grad_year" label="Year" options={YEAR_OPTIONS} />
      <ChoiceField
        control={control}
        name="main_role"
        label="Main"
        options={ROLE_OPTIONS}
        optional
      />
      <ChoiceField control={control} name="roles" label="Roles" options={ROLE_OPTIONS} multiple />
      <CheckboxField control={control} name="accepts_terms" label="I accept" />
    </FormScreen>
  );
}

async function renderForm() {
  const save = jest.fn();
  const { services } = await renderComponent(<ProfileForm onSave={save} />);
  return { save, services };
}

function createRefusal(fields) {
  return new ApiError({ code: 'invalid', message: 'Check the marked fields.', fields });
}

describe('fields', () => {
  it('submit their values with the type of their options', async () => {
    const { save } = await renderForm();

    await fillField('Gamer tag', 'nova');
    await selectOption('Year', 'Class of 2028');
    await press('Duelist', 'radio');
    await press('Sentinel', 'checkbox');
    await press('I accept', 'checkbox');
    await press('Save');

    expect(save).toHaveBeenCalledWith({
      ...DEFAULT_VALUES,
      gamer_tag: 'nova',
      grad_year: 2028,
      main_role: 'Duelist',
      roles: ['Sentinel'],
      accepts_terms: true,
    });
  });

  it('can be cleared again', async () => {
    const { save } = await renderForm();

    await selectOption('Year', 'Class of 2028');
    await selectOption('Year', 'Select');
    await press('Duelist', 'radio');
    await press('Duelist', 'radio');
    await press('Sentinel', 'checkbox');
    await press('Sentinel', 'checkbox');
    await press('Save');

    expect(save).toHaveBeenCalledWith(DEFAULT_VALUES);
  });

  it.each(['', '  '])('block the submit while a required one holds %j', async (text) => {
    const { save } = await renderForm();

    await fillField('Gamer tag', text);
    await press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a gamer tag.');
    expect(save).not.toHaveBeenCalled();
  });

  it('count and refuse overlong text instead of cutting it', async () => {
    await renderForm();

    await fillField('Bio', 'Eleven long');
    await press('Save');

    expect(screen.getByText('11/10')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent('Use 10 characters or fewer.');
  });
});

describe('a failed submit', () => {
  it.each(['gamer_tag', 'game_entries.0.rank_label'])(
    'shows the refusal of %s beside that field only',
    async (name) => {
      const { save } = await renderForm();
      save.mockRejectedValue(createRefusal({ [name]: 'Not allowed.' }));

      await press('Save');

      expect(screen.getByRole('alert')).toHaveTextContent('Not allowed.');
      expect(screen.getByText('Check the marked fields above.')).toBeOnTheScreen();
    },
  );

  it.each(['birth_year', 'game_entries'])(
    'shows the refusal of %s, which has no field',
    async (name) => {
      const { save } = await renderForm();
      save.mockRejectedValue(createRefusal({ [name]: 'Not allowed.' }));

      await press('Save');

      expect(screen.getByRole('alert')).toHaveTextContent('Not allowed.');
    },
  );

  it.each([createOfflineError(), createTimeoutError()])(
    'keeps the input after $code',
    async (error) => {
      const { save } = await renderForm();
      save.mockRejectedValue(error);

      await fillField('Gamer tag', 'nova');
      await press('Save');

      expect(screen.getByRole('alert')).toHaveTextContent(error.message);
      expect(screen.getByLabelText('Gamer tag')).toHaveDisplayValue('nova');
    },
  );

  it.each([createOfflineError(), createRefusal({ gamer_tag: 'Taken.' })])(
    'can be retried after $code',
    async (error) => {
      const { save } = await renderForm();
      save.mockRejectedValueOnce(error);

      await press('Save');
      await press('Save');

      expect(getCurrentRoute().name).toBe('Previous');
    },
  );

  it('can be retried after the refusal of a value whose field is not mounted', async () => {
    const { save } = await renderForm();
    save.mockRejectedValueOnce(createRefusal({ visibility: 'Not allowed.' }));

    await press('Save');
    await press('Save');

    expect(save).toHaveBeenCalledTimes(2);
  });

  it('reports a programming error without showing its text', async () => {
    const { save, services } = await renderForm();
    const error = new TypeError('x is undefined');
    save.mockRejectedValue(error);

    await press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Something went wrong. Please try again.');
    expect(services.crashReporter.reportError).toHaveBeenCalledWith(error);
  });
});

describe('leaving', () => {
  it('needs no confirmation without edits', async () => {
    await renderForm();

    await press('Back');

    expect(getCurrentRoute().name).toBe('Previous');
  });

  it('needs no confirmation after a save', async () => {
    await renderForm();
    await fillField('Gamer tag', 'nova');

    await press('Save');

    expect(getCurrentRoute().name).toBe('Previous');
  });

  it.each([
    ['Keep editing', 'Subject'],
    ['Discard', 'Previous'],
  ])('with edits asks, and "%s" ends on %s', async (label, expectedRoute) => {
    await renderForm();
    await fillField('Gamer tag', 'nova');

    await press('Back');
    await press(label);

    expect(getCurrentRoute().name).toBe(expectedRoute);
  });
});
