/** The middle bar of each complete group of `barsPerLabel` bars. A label would overflow an incomplete group. */
export function selectTickIndexes(barCount: number, barsPerLabel: number): number[] {
  const groupSize = Math.min(barCount, barsPerLabel);
  const groupCount = Math.floor(barCount / groupSize);
  return Array.from(
    { length: groupCount },
    (_, groupIndex) => groupIndex * groupSize + Math.floor(groupSize / 2),
  );
}
