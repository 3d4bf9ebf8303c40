import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FormScreen } from '../../components/forms';
import { ScreenTitle } from '../../components/layout';
import { BirthDateFields } from '../../components/onboarding/BirthDateFields';
import { GameChoiceFields } from '../../components/onboarding/GameChoiceFields';
import { GameRankFields } from '../../components/onboarding/GameRankFields';
import { StepHeader } from '../../components/onboarding/StepHeader';
import { TermsField } from '../../components/onboarding/TermsField';
import { ProfileFields } from '../../components/players/ProfileFields';
import { VisibilityField } from '../../components/players/VisibilityField';
import { applyServerError } from '../../hooks/useFormSubmit';
import { checkAge, checkProfile, createPlayer } from '../../services/api/onboarding';
import { completeOnboarding } from '../../services/onboarding';
import { endSession } from '../../services/session';
import { gradients } from '../../styles';
import { buildGameEntryBody, buildProfileBody, getProfileValues } from '../../utils/profileForm';

function PrivacyFields({ control }) {
  return (
    <>
      <VisibilityField control={control} />
      <TermsField control={control} />
    </>
  );
}

/** A step's `buildBody` gives its part of the request, and `check` has the server test that part. */
function useSteps() {
  const birthForm = useForm({ defaultValues: { birth_month: null, birth_year: '' } });
  const profileForm = useForm({ defaultValues: getProfileValues() });
  const gamesForm = useForm({ defaultValues: { game_entries: [] } });
  const privacyForm = useForm({ defaultValues: { visibility: null, accepts_terms: false } });
  const hasGames = useWatch({ control: gamesForm.control, name: 'game_entries' }).length > 0;

  return [
    {
      title: 'When were you born?',
      subtitle: 'We ask every player.',
      form: birthForm,
      Fields: BirthDateFields,
      buildBody: (values) => ({ ...values, birth_year: Number(values.birth_year) }),
      check: checkAge,
    },
    {
      title: 'Build your profile',
      subtitle: 'This is what coaches see first.',
      form: profileForm,
      Fields: ProfileFields,
      buildBody: buildProfileBody,
      check: checkProfile,
    },
    {
      title: 'What do you play?',
      subtitle: 'Pick the games you compete in.',
      form: gamesForm,
      Fields: GameChoiceFields,
      buttonProps: !hasGames && { submitLabel: 'Skip for now', submitVariant: 'secondary' },
    },
    {
      title: "What's your rank?",
      subtitle: 'Coaches search by rank and role.',
      form: gamesForm,
      Fields: GameRankFields,
      buildBody: (values) => ({ game_entries: values.game_entries.map(buildGameEntryBody) }),
      isSkipped: !hasGames,
    },
    {
      title: "You're in control",
      subtitle: 'You can change who sees your profile any time. Your email is never shown.',
      form: privacyForm,
      Fields: PrivacyFields,
      buildBody: (values) => values,
      buttonProps: { submitLabel: 'Create my profile' },
    },
  ];
}

const getStepBody = (step) => step.buildBody?.(step.form.getValues());

/** Returns the index of the first step that sent a field of `error`, or -1. */
function findRefusedStepIndex(steps, error) {
  const fieldNames = Object.keys(error.fields ?? {}).map((path) => path.split('.')[0]);
  return steps.findIndex((step) => fieldNames.some((name) => name in (getStepBody(step) ?? {})));
}

export default function PlayerOnboardingScreen() {
  const steps = useSteps();
  const [stepIndex, setStepIndex] = useState(0);
  const step = steps[stepIndex];

  function moveBy(offset) {
    setStepIndex(stepIndex + (steps[stepIndex + offset].isSkipped ? 2 * offset : offset));
  }

  usePreventRemove(stepIndex > 0, () => moveBy(-1));

  async function advance() {
    if (stepIndex < steps.length - 1) {
      await step.check?.(getStepBody(step));
      moveBy(1);
    } else {
      await completeOnboarding(() => createPlayer(Object.assign({}, ...steps.map(getStepBody))));
    }
  }

  async function submitStep() {
    try {
      await advance();
    } catch (error) {
      if (error.code === 'under_age') {
        await endSession(error);
        return;
      }
      const refusedStepIndex = findRefusedStepIndex(steps, error);
      if (refusedStepIndex === -1) throw error;
      applyServerError(steps[refusedStepIndex].form, error);
      setStepIndex(refusedStepIndex);
    }
  }

  return (
    <FormScreen
      key={stepIndex}
      header={<StepHeader stepIndex={stepIndex} stepCount={steps.length} />}
      backdrop={gradients.playerHeader}
      form={step.form}
      onSubmit={submitStep}
      submitLabel="Continue"
      confirmDiscard={stepIndex === 0}
      {...step.buttonProps}
    >
      <ScreenTitle title={step.title} subtitle={step.subtitle} />
      <step.Fields control={step.form.control} />
    </FormScreen>
  );
}
