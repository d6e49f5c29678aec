import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import { send } from '@/lib/send';
import { inBatches } from '@/lib/sheets/batches';
import {
  type ImportedProduct,
  type ImportPlan,
  importProducts,
  previewProductImport,
} from '@contracts/productImport';
import { sum } from '@rules/money';

import type { Choices } from './reading/settle';

/** Few enough that 30 lots each still post well within a statement's time limit. */
const PRODUCTS_IN_BATCH = 250;

async function fetchPlan(products: ImportedProduct[], signal: AbortSignal): Promise<ImportPlan> {
  const plans: ImportPlan[] = [];
  for (const batch of inBatches(products, PRODUCTS_IN_BATCH)) {
    if (!signal.aborted) plans.push(await send(previewProductImport, { products: batch }));
  }
  return {
    new: plans.flatMap((plan) => plan.new),
    changed: plans.flatMap((plan) => plan.changed),
    unchanged: plans.flatMap((plan) => plan.unchanged),
    clashes: plans.flatMap((plan) => plan.clashes),
    lots: sum(plans.map((plan) => plan.lots)),
    value: sum(plans.map((plan) => plan.value)),
  };
}

/** What importing one file would do. Of the owner's choices, only a smaller unit can change that. */
export function useImportPlan(products: ImportedProduct[], { smallerUnits }: Choices) {
  return useQuery({
    queryKey: [previewProductImport.name, useId(), smallerUnits],
    queryFn: ({ signal }) => fetchPlan(products, signal),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export const importBatches = (products: ImportedProduct[]) =>
  inBatches(products, PRODUCTS_IN_BATCH).map((batch) => () => send(importProducts, { products: batch }));
