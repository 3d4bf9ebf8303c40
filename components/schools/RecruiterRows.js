import { Avatar, ListRow, RowGroup } from '../ui';

/** A school's verified recruiters. With `onSelect(recruiterId)` the rows are pressable. */
export function RecruiterRows({ recruiters, onSelect }) {
  return (
    <RowGroup>
      {recruiters.map((recruiter) => (
        <ListRow
          key={recruiter.id}
          leading={<Avatar name={recruiter.display_name} />}
          title={recruiter.display_name}
          subtitle={`${recruiter.title} · verified`}
          onPress={onSelect && (() => onSelect(recruiter.id))}
        />
      ))}
    </RowGroup>
  );
}
