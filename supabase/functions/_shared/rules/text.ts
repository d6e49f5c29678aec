/** Lower-case words without accents. A point or comma survives, as a point, only inside a number. */
export function fold(words: string): string {
  return words
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[đĐÐ]/g, 'd')
    .replace(/,/g, '.')
    .replace(/(?:[^A-Za-z0-9.]|(?<![0-9])\.|\.(?![0-9]))+/g, ' ')
    .toLowerCase()
    .trim();
}

export const foldWithoutSpaces = (text: string) => fold(text).replaceAll(' ', '');

/** A test for folded text that holds every word of the query, in any order. */
export function matcherFor(query: string): (folded: string) => boolean {
  const words = fold(query).split(' ');
  return (folded) => words.every((word) => folded.includes(word));
}
