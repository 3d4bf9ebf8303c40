import { AppText, Chip, Notice, Row, Section } from '../ui';
import { CommitmentSection } from './CommitmentSection';
import { OpeningCard } from './OpeningCard';
import { OwnOpeningsSection } from './OwnOpeningsSection';
import { RecruiterRows } from './RecruiterRows';
import { ScholarshipCard } from './ScholarshipCard';

function Placeholder({ children }) {
  return <AppText color="dim">{children}</AppText>;
}

/** The body of a school's profile. */
export function SchoolDetails({ school, viewer }) {
  const isOwnSchool = viewer.recruiter?.school.id === school.id;
  return (
    <>
      {!school.verified && (
        <Notice
          tone="warning"
          title="Not verified yet"
          message="Players can't see this school until FirstPick verifies it."
        />
      )}
      {isOwnSchool && !school.can_edit && (
        <Notice message="You can edit this page and list openings once you're verified." />
      )}
      <ScholarshipCard school={school} />

      <Section title="Competes in">
        <Row wrap>
          {school.game_names.map((name) => (
            <Chip key={name} label={name} />
          ))}
          {school.game_names.length === 0 && <Placeholder>No games listed yet.</Placeholder>}
        </Row>
      </Section>

      <Section title="Looking for">
        {school.looking_for ? (
          <AppText color="muted">{school.looking_for}</AppText>
        ) : (
          <Placeholder>No description yet.</Placeholder>
        )}
      </Section>

      {school.can_edit ? (
        <OwnOpeningsSection openings={school.openings} />
      ) : (
        school.openings.map((opening) => <OpeningCard key={opening.id} opening={opening} />)
      )}

      <Section title="Recruiters">
        {school.recruiters.length > 0 ? (
          <RecruiterRows recruiters={school.recruiters} />
        ) : (
          <Placeholder>No verified recruiters yet.</Placeholder>
        )}
      </Section>

      {viewer.role === 'player' && (
        <CommitmentSection school={school} isCommitted={school.is_committed} />
      )}
    </>
  );
}
