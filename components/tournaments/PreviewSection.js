import { getPagedResults } from '../../hooks/usePagedQuery';
import { QueryView, RowGroup, Section } from '../ui';

/** The first `rowCount` rows of a paged `query`, with "See all" when there are more. */
export function PreviewSection({ title, query, rowCount, renderRow, empty, onSeeAll }) {
  const rows = getPagedResults(query.data);
  const action = rows.length > rowCount && {
    label: 'See all',
    'aria-label': `See all: ${title}`,
    onPress: onSeeAll,
  };

  return (
    <Section title={title} action={action}>
      <QueryView compact query={query}>
        {() =>
          rows.length === 0 ? empty : <RowGroup>{rows.slice(0, rowCount).map(renderRow)}</RowGroup>
        }
      </QueryView>
    </Section>
  );
}
