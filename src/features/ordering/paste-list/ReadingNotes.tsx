import { t } from '@lingui/core/macro';

import { Notice } from '@/components/ui/Notice';
import { formatNumber, formatQty } from '@/lib/format';
import type { Offer } from '@contracts/marketplace';

import { strayFigures } from './judge';
import { packsFor } from './matchList';
import type { ListLine } from './readList';
import { RaisedToMinimum } from '../cart/ProposedLine';

interface Props {
  line: ListLine;
  offer: Offer;
  onQty: (qty: number) => void;
}

/** Says how the line's quantity was read, wherever that isn't just as she wrote it. */
export function ReadingNotes({ line, offer, onQty }: Props) {
  const { doubtful } = line;
  if (doubtful && strayFigures(line.name, offer).some(({ value }) => value === doubtful)) {
    const number = formatNumber(doubtful);
    return (
      <Notice
        icon="help-circle-outline"
        message={t`${number} is not this item's strength. Is it the quantity?`}
        action={{ label: t`Use ${number}`, onPress: () => onQty(doubtful) }}
      />
    );
  }
  if (line.qty === undefined) return <Notice message={t`No quantity was read on this line. Set it here.`} />;

  const { unit } = offer;
  const { packs, unsure } = packsFor(line, offer);
  const written = formatQty(line.qty, line.unit ?? unit);
  const converted = formatQty(packs, unit);
  return (
    <>
      {unsure && (
        <Notice message={t`You wrote ${written}, but this is sold by the ${unit}. Check the quantity.`} />
      )}
      {packs !== line.qty && (
        <Notice tone="info" icon="calculator-outline" message={t`${written} takes ${converted}`} />
      )}
      <RaisedToMinimum offer={offer} requestedQty={packs} />
    </>
  );
}
