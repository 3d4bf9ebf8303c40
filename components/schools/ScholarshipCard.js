import { ListRow, RowGroup } from '../ui';

export function ScholarshipCard({ school }) {
  const isOffered = school.offers_scholarship;
  return (
    <RowGroup tone={isOffered ? 'success' : undefined}>
      <ListRow
        icon={isOffered ? 'cash-multiple' : 'cash-off'}
        iconColor={isOffered ? 'success' : 'dim'}
        title={isOffered ? 'Offers esports scholarships' : 'No esports scholarships listed'}
        subtitle={school.scholarship_note}
      />
    </RowGroup>
  );
}
