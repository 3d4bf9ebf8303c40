import { hasDisplayableData, QueryFallback } from '../ui';
import { Screen } from './Screen';

/** Shows the state of `query` until `children(data)`, which is a whole screen, can replace it. */
export function QueryScreen({ title, query, skeleton, children }) {
  if (hasDisplayableData(query)) return children(query.data);
  return (
    <Screen title={title}>
      <QueryFallback query={query} skeleton={skeleton} />
    </Screen>
  );
}
