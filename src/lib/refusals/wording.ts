import type { z } from 'zod';

import { type Refusal, type RefusalShapes, refusedAs } from '@contracts/refusal';

type Sentences<Shapes extends RefusalShapes> = {
  [Code in keyof Shapes]: (details: z.output<Shapes[Code]>) => string;
};

/** Pairs an area's refusal codes with their sentences. A code without one is a type error. */
export function wording<Shapes extends RefusalShapes>(shapes: Shapes, sentences: Sentences<Shapes>) {
  return (refusal: Refusal): string | undefined => {
    if (!Object.hasOwn(shapes, refusal.code)) return undefined;
    const code: keyof Shapes & string = refusal.code;
    const details = refusedAs(refusal, shapes, code);
    return details === undefined ? undefined : sentences[code](details);
  };
}
