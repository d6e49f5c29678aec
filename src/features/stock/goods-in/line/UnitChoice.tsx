import { Segments } from '@/components/ui/Segments';
import { dotted, formatNumber } from '@/lib/format';

import { baseUnitOf, type CountedIn, type LineProduct } from '../draft/line';

interface Props {
  product: LineProduct;
  pack: CountedIn;
  onChange: (pack: CountedIn) => void;
}

const isSame = (one: CountedIn, other: CountedIn) => one.name === other.name && one.size === other.size;

/** Whether a line is counted in the base unit or in one of the product's packs. */
export function UnitChoice({ product, pack, onChange }: Props) {
  const units = [baseUnitOf(product), ...product.packs];
  if (units.length === 1) return null;
  return (
    <Segments
      choices={units.map((unit) => ({
        value: unit,
        label: dotted(unit.name, unit.size > 1 && formatNumber(unit.size)),
      }))}
      value={units.find((unit) => isSame(unit, pack)) ?? pack}
      onChange={onChange}
    />
  );
}
