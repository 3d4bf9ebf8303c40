import { useOrganizerMutation } from '../../hooks/organizer/useOrganizerMutation';
import { approveSchool, rejectSchool } from '../../services/api/approvals';
import { formatSchoolLocation } from '../../utils/schools';
import { Card, Divider } from '../ui';
import { ApplicationDetail, ApplicationHeading } from './ApplicationParts';
import { DecisionButtons } from './DecisionButtons';

const REJECTION_PRESETS = [
  { label: 'Not a college', reason: "We couldn't confirm that this is an accredited college." },
  {
    label: 'Already listed',
    reason: 'This school is already listed under another name. Pick it from the list.',
  },
];

export function SchoolRequestCard({ school }) {
  const sendApproval = useOrganizerMutation(approveSchool);
  const sendRejection = useOrganizerMutation(rejectSchool);

  return (
    <Card>
      <ApplicationHeading
        square
        name={school.name}
        subtitle={formatSchoolLocation(school)}
        submittedAt={school.created_at}
      />
      <Divider />
      {school.pending_recruiters.map(({ id, display_name: name, title, email }) => (
        <ApplicationDetail
          key={id}
          icon="account-outline"
          text={`${name}, ${title}`}
          caption={email}
        />
      ))}
      {school.pending_recruiters.length === 0 && (
        <ApplicationDetail icon="account-off-outline" text="No recruiter is waiting on it" />
      )}
      <DecisionButtons
        name={school.name}
        approvalMessage="It will appear under Schools. Its recruiters still need their own approval."
        rejectionMessage="Its waiting recruiters are rejected too. They'll see your reason and can pick another school."
        rejectionPresets={REJECTION_PRESETS}
        onApprove={() => sendApproval({ schoolId: school.id })}
        onReject={(reason) => sendRejection({ schoolId: school.id, reason })}
      />
    </Card>
  );
}
