import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from './Rows';

interface Props {
  first: boolean;
  last: boolean;
  children: ReactNode;
}

/** A row of a `RowList` that joins its neighbours into one card. */
export function CardPart({ first, last, children }: Props) {
  return (
    <View
      className={`bg-card px-4 ${first ? 'rounded-t-card pt-1.5' : ''} ${last ? 'rounded-b-card pb-1.5' : '-mb-3'}`}
    >
      {!first && <Divider />}
      <View className="py-2.5">{children}</View>
    </View>
  );
}
