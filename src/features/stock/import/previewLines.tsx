import { plural, t } from '@lingui/core/macro';

import { buildProblemLines, type PreviewLine, skippedLines } from '@/components/importing/lines';
import type { OpenFile } from '@/components/importing/openFile';
import { describePrice, describeProduct } from '@/components/products/productWords';
import { Button } from '@/components/ui/Button';
import { Pill, Pills } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { dotted, formatMoney, formatQty } from '@/lib/format';
import type { ImportPlan } from '@contracts/productImport';
import { isExpired } from '@rules/lots';

import type { ProductField } from './reading/fields';
import type { readProducts, SheetProduct } from './reading/readProducts';
import type { settle, SettledProduct } from './reading/settle';
import { totalOf } from './reading/stockOf';
import { isWhole } from './reading/wholeUnits';
import { CLASH_WORDS, FAULT_WORDS, REMARK_WORDS } from './words';

function ProductFacts({ product }: { product: SettledProduct }) {
  const today = useToday();
  const { unit, lots, packs } = product;
  const count = lots.filter(({ lot_no }) => lot_no).length;
  const expiredLots = lots.filter(({ expiry }) => isExpired(expiry, today));
  const expired = formatQty(totalOf(expiredLots), unit);
  return (
    <>
      <Text variant="detail">
        {dotted(
          describePrice(product),
          ...packs.map(({ name, price }) => `${formatMoney(price)}/${name}`),
          describeProduct(product),
        )}
      </Text>
      <Pills>
        <Pill
          tone={lots.length ? 'accent' : 'muted'}
          label={dotted(
            formatQty(totalOf(lots), unit),
            count > 0 && plural(count, { one: '# lot', other: '# lots' }),
          )}
        />
        {expiredLots.length > 0 && <Pill tone="danger" label={t`${expired} expired`} />}
        {packs.map(({ name, size }) => (
          <Pill key={`${name} ${size}`} label={`${name} = ${formatQty(size, unit)}`} />
        ))}
        {product.rx && <Pill tone="danger" label={t`Prescription`} />}
        {!product.is_medicine && <Pill tone="info" label={t`Not a medicine`} />}
        {product.archived && <Pill label={t`Archived`} />}
      </Pills>
    </>
  );
}

interface Sources {
  file: Pick<OpenFile<ProductField>, 'layout' | 'labels'>;
  sheet: ReturnType<typeof readProducts>;
  settled: ReturnType<typeof settle>;
  plan: ImportPlan;
  onChooseUnit: (product: SheetProduct) => void;
}

export function previewLines({ file, sheet, settled, plan, onChooseUnit }: Sources): PreviewLine[] {
  const effects = new Map(
    (['new', 'changed', 'unchanged'] as const).flatMap((kind) =>
      plan[kind].map((row) => [row, kind] as const),
    ),
  );
  const productLines = settled.products.flatMap((product) => {
    const kind = effects.get(product.row);
    const body = () =>
      kind === 'new' ? (
        <ProductFacts product={product} />
      ) : (
        kind === 'changed' && (
          <Text variant="detail">{t`You have it already. Only what it lacks is added.`}</Text>
        )
      );
    return kind ? [{ kind, row: product.row, title: product.name, body }] : [];
  });

  const clashes = (goesIn: boolean) =>
    plan.clashes
      .filter(({ row }) => effects.has(row) === goesIn)
      .map(({ row, kind, name }) => ({ row, field: null, code: kind, text: name }));
  const fractional = new Map(
    sheet.products.filter((product) => !isWhole(product)).map((product) => [product.row, product]),
  );
  const withUnitChoice = (line: PreviewLine): PreviewLine => {
    const product = fractional.get(line.row);
    const label = t`Use a smaller unit`;
    const body = () => (
      <>
        {line.body?.()}
        {product && (
          <Button
            small
            look="tinted"
            label={label}
            spokenLabel={`${label}: ${product.name}`}
            onPress={() => onChooseUnit(product)}
          />
        )}
      </>
    );
    return { ...line, body };
  };

  return [
    ...productLines,
    ...buildProblemLines(
      file,
      [...settled.remarks, ...clashes(true)],
      { ...REMARK_WORDS, ...CLASH_WORDS },
      'check',
    ),
    ...buildProblemLines(file, [...sheet.faults, ...clashes(false)], { ...FAULT_WORDS, ...CLASH_WORDS }),
    ...skippedLines(sheet.skipped),
  ].map(withUnitChoice);
}
