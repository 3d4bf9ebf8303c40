import { formatSchoolLocation } from '../../utils/schools';
import { Avatar, ListRow, RowGroup } from '../ui';

/** Other props go to ListRow. */
export function SchoolRow({ school, ...props }) {
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar square name={school.name} />}
        title={school.name}
        subtitle={formatSchoolLocation(school)}
        {...props}
      />
    </RowGroup>
  );
}
