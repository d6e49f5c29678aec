// Whole đồng in integer arithmetic: floats would make 2.3% of 10,500 come to 241.

/** `whole × part ÷ of`, halves rounding up. */
export function shareOf(whole: number, part: number, of: number): number {
  return Number((2n * BigInt(whole) * BigInt(part) + BigInt(of)) / (2n * BigInt(of)));
}

export const percentOf = (whole: number, percent: number) =>
  shareOf(whole, Math.round(percent * 100), 10_000);

export const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);

export function orderTotals(lines: readonly { qty: number; price: number }[], percent: number) {
  const subtotal = sum(lines.map(({ qty, price }) => qty * price));
  const discount = percentOf(subtotal, percent);
  return { subtotal, discount, total: subtotal - discount };
}

/** Largest remainder, ties to the earlier line, so that the shares add up to the whole. */
export function spread(whole: number, weights: readonly number[]): number[] {
  const totalWeight = BigInt(sum(weights));
  if (totalWeight === 0n) return weights.map(() => 0);

  const parts = weights.map((weight) => {
    const exact = BigInt(whole) * BigInt(weight);
    return { share: Number(exact / totalWeight), remainder: Number(exact % totalWeight) };
  });
  const left = whole - sum(parts.map(({ share }) => share));
  const roundedUp = new Set([...parts].sort((a, b) => b.remainder - a.remainder).slice(0, left));
  return parts.map((part) => part.share + (roundedUp.has(part) ? 1 : 0));
}
