import { useController } from 'react-hook-form';

import { SwitchRow } from '../ui';

/** A row for RowGroup. Other props go to SwitchRow. */
export function SwitchField({ control, name, ...rowProps }) {
  const { field } = useController({ control, name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...rowProps} />;
}
