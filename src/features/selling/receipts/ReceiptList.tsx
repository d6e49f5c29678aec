import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { CardPart } from '@/components/ui/CardPart';
import { RowList } from '@/components/ui/RowList';
import type { ReadState } from '@/hooks/useRead';
import type { Sale, SaleLine } from '@contracts/sales';

import { SaleFacts, SaleTotals, SoldLine } from './SaleParts';

interface Props {
  sale: Sale | undefined;
  read?: ReadState<unknown>;
  /** Above the receipt: what has become of the sale. */
  notice: ReactNode;
  lineNote?: (line: SaleLine) => ReactNode;
}

/** A whole receipt as a screen's content. */
export function ReceiptList({ sale, read, notice, lineNote }: Props) {
  return (
    <RowList
      read={read}
      rows={sale?.lines}
      keyOf={({ line_no }) => String(line_no)}
      header={notice}
      renderRow={(line) => {
        const last = line === sale?.lines.at(-1);
        return (
          <CardPart first={line === sale?.lines[0]} last={last}>
            <SoldLine line={line}>{lineNote?.(line)}</SoldLine>
            {last && (
              <View className="pt-3">
                <SaleTotals sale={sale} />
              </View>
            )}
          </CardPart>
        );
      }}
      footer={
        sale && (
          <Card>
            <SaleFacts sale={sale} />
          </Card>
        )
      }
      empty={<View />}
    />
  );
}
