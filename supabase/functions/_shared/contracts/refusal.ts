import { z } from 'zod';

/** The server's considered "no". Any other error means that the outcome is unknown. */
export class Refusal extends Error {
  readonly code: string;
  readonly details: unknown;

  constructor(code: string, details: unknown = {}) {
    super(`${code} ${JSON.stringify(details)}`);
    this.code = code;
    this.details = details;
  }
}

/** An area's refusal codes, each with the shape of its details. */
export type RefusalShapes = Record<string, z.ZodType>;

export const noDetails = z.object({});

export const commonRefusals = {
  signed_out: noDetails,
  forbidden: noDetails,
  not_found: noDetails,
  reason_required: noDetails,
  invalid_input: z.object({ field: z.string().optional() }),
  out_of_bounds: z.object({ limit: z.string(), min: z.number(), max: z.number() }),
  id_reused: z.object({ id: z.string() }),
};

/** The typed details when `error` is the refusal `code`, else undefined. */
export function refusedAs<Shapes extends RefusalShapes, Code extends keyof Shapes & string>(
  error: unknown,
  shapes: Shapes,
  code: Code,
): z.output<Shapes[Code]> | undefined {
  if (!(error instanceof Refusal) || error.code !== code) return undefined;
  return z.safeParse<Shapes[Code]>(shapes[code], error.details).data;
}

export function parseOrRefuse<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  const field = issue?.path.join('.');
  throw issue?.code === 'custom' && issue.params?.limit
    ? new Refusal('out_of_bounds', { ...issue.params, field })
    : new Refusal('invalid_input', { field });
}

interface SqlError {
  code?: string;
  message: string;
  details?: string | null;
}

const RAISED_BY_US = 'P0001';
const NO_PRIVILEGE = '42501';
const BAD_DATA_OR_BROKEN_CONSTRAINT = /^2[23]/;

export function errorFromSql({ code = '', message, details }: SqlError, httpStatus: number): Error {
  if (httpStatus === 401) return new Refusal('signed_out');
  if (code === RAISED_BY_US) return new Refusal(message, JSON.parse(details || '{}'));
  if (code === NO_PRIVILEGE) return new Refusal('forbidden');
  if (BAD_DATA_OR_BROKEN_CONSTRAINT.test(code)) return new Refusal('invalid_input', { cause: message });
  return new Error(`${httpStatus} ${code} ${message}`);
}
