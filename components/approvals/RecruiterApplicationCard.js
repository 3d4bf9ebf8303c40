import { useOrganizerMutation } from '../../hooks/organizer/useOrganizerMutation';
import { approveRecruiter, rejectRecruiter } from '../../services/api/approvals';
import { openInBrowser } from '../../services/browser';
import { formatSchoolLocation, getWebsiteDomain, isEmailAtDomain } from '../../utils/schools';
import { Badge, Card, Divider, Row, TextLink } from '../ui';
import { ApplicationDetail, ApplicationHeading } from './ApplicationParts';
import { DecisionButtons } from './DecisionButtons';

const REJECTION_PRESETS = [
  {
    label: 'Not on the staff page',
    reason: "We couldn't find you on your school's staff page. Check your name and job title.",
  },
  {
    label: 'Not a school email',
    reason: "We couldn't link your email to this school. Sign up with your school address.",
  },
];

function Evidence({ email, school }) {
  if (school.ipeds_id === null && !school.verified) {
    return (
      <Row>
        <Badge tone="warning" icon="alert" label="Requested school, not in the directory" />
      </Row>
    );
  }
  if (!school.website) return null;

  const domain = getWebsiteDomain(school.website);
  return (
    <Row wrap spread>
      {email && isEmailAtDomain(email, domain) ? (
        <Badge tone="success" icon="check-circle" label={`Email matches ${domain}`} />
      ) : (
        <Badge tone="warning" icon="alert" label={`Email isn't at ${domain}`} />
      )}
      <TextLink
        role="link"
        label="Website"
        icon="open-in-new"
        onPress={() => openInBrowser(`https://${domain}`)}
      />
    </Row>
  );
}

export function RecruiterApplicationCard({ application }) {
  const { id: recruiterId, display_name: name, email, school } = application;
  const sendApproval = useOrganizerMutation(approveRecruiter);
  const sendRejection = useOrganizerMutation(rejectRecruiter);
  const schoolEffect = school.verified ? '' : ' This also verifies the school.';

  return (
    <Card>
      <ApplicationHeading
        name={name}
        subtitle={application.title}
        submittedAt={application.applied_at}
      />
      <Divider />
      <ApplicationDetail
        icon="school-outline"
        text={school.name}
        caption={formatSchoolLocation(school)}
      />
      <ApplicationDetail icon="email-outline" text={email ?? 'No email on this account'} />
      <Evidence email={email} school={school} />
      <DecisionButtons
        name={name}
        approvalMessage={`They'll be able to see and message every player, and edit the profile of ${school.name}.${schoolEffect}`}
        rejectionMessage="They'll see your reason and can apply again."
        rejectionPresets={REJECTION_PRESETS}
        onApprove={() => sendApproval({ recruiterId, schoolId: school.id, name })}
        onReject={(reason) => sendRejection({ recruiterId, reason })}
      />
    </Card>
  );
}
