import clsx from 'clsx';
import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';

/** A card of ListRows or DetailRows with a divider between them. */
export function ListGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card isPadded={false} className="px-3.5">
      {rows.map((row, index) => (
        <View key={row.key} className={clsx('border-border', index > 0 && 'border-t')}>
          {row}
        </View>
      ))}
    </Card>
  );
}
