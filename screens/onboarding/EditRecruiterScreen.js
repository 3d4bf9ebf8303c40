import { useQueryClient } from '@tanstack/react-query';
import { useForm, useWatch } from 'react-hook-form';

import { RecruiterForm } from '../../components/recruiters/RecruiterForm';
import { Notice } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { updateRecruiter } from '../../services/api/recruiters';
import { setCurrentUser } from '../../services/session';
import { showToast } from '../../stores/toast';

export default function EditRecruiterScreen({ navigation }) {
  const queryClient = useQueryClient();
  const { id: userId, recruiter } = useCurrentUser();
  const { school, display_name, title, status } = recruiter;
  const form = useForm({ defaultValues: { school, display_name, title } });
  const [pickedSchool, typedName] = useWatch({
    control: form.control,
    name: ['school', 'display_name'],
  });
  const isRejected = status === 'rejected';
  const isNewSchool = pickedSchool.id !== school.id;
  const isNewName = typedName.trim() !== display_name;
  const willLoseVerification = status === 'verified' && (isNewSchool || isNewName);

  async function save(body) {
    const user = await updateRecruiter(userId, body);
    setCurrentUser(user);
    // The status and the school decide which players, conversations and openings are visible.
    queryClient.invalidateQueries();
    showToast(user.recruiter.status === 'pending' ? 'Application sent' : 'Profile saved');
    navigation.goBack();
  }

  return (
    <RecruiterForm
      form={form}
      title={status === 'verified' ? 'Edit profile' : 'Your application'}
      intro={
        isRejected && (
          <Notice tone="danger" title="What to fix" message={recruiter.rejection_reason} />
        )
      }
      submitLabel={isRejected || willLoseVerification ? 'Submit for verification' : 'Save'}
      onSubmit={save}
    >
      {willLoseVerification && (
        <Notice
          tone="warning"
          title={`A new ${isNewSchool ? 'school' : 'name'} needs a new verification`}
          message="You won't be able to message players until an organizer approves you again."
        />
      )}
    </RecruiterForm>
  );
}
