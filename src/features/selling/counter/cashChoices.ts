const NOTES = [10_000, 50_000, 100_000, 200_000, 500_000];
const CHOICES_SHOWN = 4;

/** What a customer is likely to hand over: the total rounded up to each of the usual notes. */
export function cashChoices(total: number): number[] {
  const rounded = new Set(NOTES.map((note) => Math.ceil(total / note) * note));
  return [...rounded]
    .filter((cash) => cash > total)
    .sort((a, b) => a - b)
    .slice(0, CHOICES_SHOWN);
}
