import { z } from 'zod';

/** One call to the server: an Edge Function or a SQL function, with what it takes and gives. */
export interface Contract<Input extends z.ZodType = z.ZodType, Output extends z.ZodType = z.ZodType> {
  kind: 'edge' | 'rpc';
  name: string;
  input: Input;
  output: Output;
}

export type InputOf<C extends Contract> = z.input<C['input']>;
export type OutputOf<C extends Contract> = z.output<C['output']>;

const contractOfKind =
  (kind: Contract['kind']) =>
  <Input extends z.ZodType, Output extends z.ZodType>(
    name: string,
    input: Input,
    output: Output,
  ): Contract<Input, Output> => ({ kind, name, input, output });

export const edge = contractOfKind('edge');
export const rpc = contractOfKind('rpc');

/** The sort key of a page's last row. Only the SQL function that made it looks inside. */
const cursor = z.record(z.string(), z.union([z.string(), z.number(), z.boolean()]));
export type Cursor = z.infer<typeof cursor>;

/** A list that pages by key: it takes `after` and gives `{ rows, next }`. */
export function pagedRpc<Filter extends z.ZodRawShape, Row extends z.ZodType>(
  name: string,
  filter: Filter,
  row: Row,
) {
  return rpc(
    name,
    z.object({ ...filter, after: cursor.nullish() }),
    z.object({ rows: z.array(row), next: cursor.nullable() }),
  );
}
