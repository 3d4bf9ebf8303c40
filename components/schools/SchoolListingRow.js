import {
  useOrganizerAction,
  useOrganizerMutation,
} from '../../hooks/organizer/useOrganizerMutation';
import { relistSchool, unlistSchool } from '../../services/api/approvals';
import { ReasonRow } from '../forms';
import { ListRow, RowGroup } from '../ui';

const UNLISTING_PRESETS = [
  { label: 'Breaks the rules', reason: "Your school's page breaks the community rules." },
  { label: 'Program ended', reason: 'Your school no longer has an esports program.' },
];

/** An Organizer's control for hiding a school's page and bringing it back. */
export function SchoolListingRow({ school }) {
  const sendUnlisting = useOrganizerMutation(unlistSchool);
  const sendRelisting = useOrganizerAction(relistSchool);
  const schoolId = school.id;
  if (!school.verified && !school.is_unlisted) return null;

  return (
    <RowGroup>
      {school.is_unlisted ? (
        <ListRow
          icon="eye"
          title="Relist school"
          onPress={() => sendRelisting({ schoolId }, 'School relisted')}
        />
      ) : (
        <ReasonRow
          icon="eye-off"
          label="Unlist school"
          title={`Unlist ${school.name}?`}
          message="Players can't see its page, and new recruiters can't pick it. Its recruiters get your reason and stay verified."
          submitLabel="Unlist"
          presets={UNLISTING_PRESETS}
          successMessage="School unlisted"
          onSubmit={(reason) => sendUnlisting({ schoolId, reason })}
        />
      )}
    </RowGroup>
  );
}
