import { useForm } from 'react-hook-form';

import { ScreenTitle } from '../../components/layout';
import { TermsField } from '../../components/onboarding/TermsField';
import { RecruiterForm } from '../../components/recruiters/RecruiterForm';
import { createRecruiter } from '../../services/api/recruiters';
import { completeOnboarding } from '../../services/onboarding';
import { gradients } from '../../styles';

export default function RecruiterOnboardingScreen() {
  const form = useForm({
    defaultValues: { school: null, display_name: '', title: '', accepts_terms: false },
  });

  return (
    <RecruiterForm
      form={form}
      title="Recruiter sign-up"
      backdrop={gradients.schoolHeader}
      intro={
        <ScreenTitle
          title="About you"
          subtitle="Most players are minors, so we verify every recruiter before they can message."
        />
      }
      submitLabel="Submit for verification"
      onSubmit={(body) => completeOnboarding(() => createRecruiter(body))}
    >
      <TermsField control={form.control} />
    </RecruiterForm>
  );
}
