import { t } from '@lingui/core/macro';

import { describeLot } from '@/components/products/describeLot';
import { Row } from '@/components/ui/Row';
import { Touch } from '@/components/ui/Touch';

import type { Gap } from './gaps';
import { ReservedNotice } from '../../lots/ReservedNotice';
import { CountFigures } from '../CountFigures';
import { GapValue } from '../GapValue';

export function GapRow({
  gap: { product, lot, count, value, belowReserved },
  onPress,
}: {
  gap: Gap;
  onPress?: () => void;
}) {
  return (
    <Touch onPress={onPress} className="gap-2">
      <Row title={product.name} detail={describeLot(lot)} trailing={<GapValue value={value} />} />
      <CountFigures system={count.system} counted={count.counted} unit={product.unit} />
      {belowReserved && (
        <ReservedNotice
          product={product}
          lot={lot}
          advice={t`This count is lower, so it will come back for a recount.`}
        />
      )}
    </Touch>
  );
}
