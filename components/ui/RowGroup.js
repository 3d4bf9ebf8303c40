import { Children, Fragment } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with dividers between them. It takes Card's props. */
export function RowGroup({ children, ...props }) {
  return (
    <Card padded={false} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
