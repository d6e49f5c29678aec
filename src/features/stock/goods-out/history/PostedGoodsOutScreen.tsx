import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';

import { Screen } from '@/components/navigation/Screen';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { Row } from '@/components/ui/Row';
import { Rows } from '@/components/ui/Rows';
import { Tile } from '@/components/ui/Tile';
import { Fact, Totals } from '@/components/ui/Totals';
import { useRead } from '@/hooks/useRead';
import { formatQty } from '@/lib/format';
import { goodsOutDetail } from '@contracts/goodsOut';

import { DocumentLineRow } from '../../documents/DocumentLineRow';
import { PostedFacts } from '../../documents/PostedFacts';
import { countLots } from '../../lots/countLots';
import { kindName } from '../goodsOutWords';

const KIND_ICONS = { return: 'arrow-undo-outline', destroy: 'trash-outline', loss: 'help-outline' } as const;

export function PostedGoodsOutScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useRead(goodsOutDetail, { id });
  return (
    <Screen
      title={read.data?.number ?? t`Goods Out`}
      subtitle={read.data && t`Goods Out`}
      onRefresh={read.refetch}
    >
      <Loaded read={read}>
        {(posted) => (
          <>
            <Card>
              <Row
                leading={<Tile icon={KIND_ICONS[posted.kind]} tone="info" />}
                title={kindName(posted.kind)}
                detail={posted.reason}
              />
              {posted.supplier_name ? <Fact label={t`Supplier`} value={posted.supplier_name} /> : null}
              <PostedFacts document={posted} />
            </Card>
            <Card title={countLots(posted.line_count)}>
              <Rows>
                {posted.lines.map((line) => (
                  <DocumentLineRow
                    key={line.line_no}
                    line={line}
                    detail={formatQty(line.qty, line.unit)}
                    amount={line.value}
                  />
                ))}
              </Rows>
              <Totals label={t`Value at cost`} total={posted.total} />
            </Card>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
