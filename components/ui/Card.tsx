import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className = '', ...props }: ViewProps): ReactElement {
  return (
    <View className={`gap-3 rounded-card border border-line bg-card p-4 ${className}`} {...props} />
  );
}

/** A card of rows, with a line between each two. */
export function ListCard({ children, ...props }: ViewProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View {...props}>
      {rows.map((row, index) => (
        <CardSlice key={row.key} first={index === 0} last={index === rows.length - 1}>
          {row}
        </CardSlice>
      ))}
    </View>
  );
}

interface CardSliceProps {
  first: boolean;
  last: boolean;
  children: ReactNode;
}

/** One row's share of a card, for virtualised lists, whose rows have no common parent to draw it. */
export function CardSlice({ first, last, children }: CardSliceProps): ReactElement {
  const ends = `${first ? 'rounded-t-card border-t' : ''} ${last ? 'rounded-b-card border-b' : ''}`;
  return (
    <View className={`border-x border-line bg-card px-4 ${ends}`}>
      {!first && <View className="h-px bg-line" />}
      {children}
    </View>
  );
}
