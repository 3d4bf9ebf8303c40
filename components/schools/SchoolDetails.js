import { getGameArt } from '../../styles';
import { AppText, Chip, EmptyState, Notice, Row, Section } from '../ui';
import { CommitmentSection } from './CommitmentSection';
import { GameEntryLink } from './GameEntryLink';
import { OpeningCard } from './OpeningCard';
import { OwnOpeningsSection } from './OwnOpeningsSection';
import { RecruiterRows } from './RecruiterRows';
import { ScholarshipCard } from './ScholarshipCard';
import { SchoolListingRow } from './SchoolListingRow';

/** The body of a school's profile. */
export function SchoolDetails({ school, viewer }) {
  const isOwnSchool = viewer.recruiter?.school.id === school.id;
  const isBlank = school.game_names.length === 0 && !school.looking_for;
  return (
    <>
      {!school.verified && (
        <Notice
          tone="warning"
          title={school.is_unlisted ? 'Unlisted' : 'Not verified yet'}
          message={`Players can't see this school until FirstPick ${school.is_unlisted ? 'lists it again' : 'verifies it'}.`}
        />
      )}
      {isOwnSchool && !school.can_edit && (
        <Notice message="You can edit this page and list openings once you're verified." />
      )}
      <ScholarshipCard school={school} />

      {isBlank && (
        <EmptyState
          compact
          icon="school-outline"
          title="No program details yet"
          message={
            school.can_edit
              ? 'Add your games and what you look for, so that players can find you.'
              : "The school hasn't listed its games or what it looks for."
          }
        />
      )}

      {school.game_names.length > 0 && (
        <Section title="Competes in">
          <Row wrap>
            {school.game_names.map((name) => (
              <Chip key={name} icon={getGameArt(name).glyph} label={name} />
            ))}
          </Row>
        </Section>
      )}

      {Boolean(school.looking_for) && (
        <Section title="Looking for">
          <AppText color="muted">{school.looking_for}</AppText>
        </Section>
      )}

      {isOwnSchool && school.can_edit ? (
        <OwnOpeningsSection openings={school.openings} />
      ) : (
        school.openings.map((opening) => (
          <OpeningCard key={opening.id} opening={opening}>
            <GameEntryLink opening={opening} />
          </OpeningCard>
        ))
      )}

      {school.recruiters.length > 0 && (
        <Section title="Recruiters">
          <RecruiterRows recruiters={school.recruiters} />
        </Section>
      )}

      {viewer.role === 'player' && (
        <CommitmentSection school={school} isCommitted={school.is_committed} />
      )}
      {viewer.role === 'organizer' && <SchoolListingRow school={school} />}
    </>
  );
}
