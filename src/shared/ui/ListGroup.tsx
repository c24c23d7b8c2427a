import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {Card} from './Card';
import {Divider} from './Divider';

/** A card of rows with lines between them. */
export function ListGroup({
  children,
  testID,
}: PropsWithChildren<{testID?: string}>): ReactNode {
  return (
    <Card testID={testID} className="gap-0 overflow-hidden p-0">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
