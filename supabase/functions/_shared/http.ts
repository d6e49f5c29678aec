import type { z } from 'zod';

import { LIMITS } from './contracts/limits.ts';
import { parseOrRefuse, Refusal } from './contracts/refusal.ts';

const CORS = {
  'access-control-allow-origin': '*',
  'access-control-allow-headers': 'authorization, *',
  'access-control-allow-methods': 'POST',
  'access-control-max-age': '86400',
};

const REFUSAL_STATUS: Record<string, number> = {
  invalid_input: 400,
  out_of_bounds: 400,
  signed_out: 401,
  forbidden: 403,
  not_found: 404,
};
const CONFLICT = 409;

function checkSize(bytes: number) {
  if (bytes > LIMITS.requestBytes) {
    throw new Refusal('out_of_bounds', { limit: 'request', min: 0, max: LIMITS.requestBytes });
  }
}

async function readJson(request: Request): Promise<unknown> {
  checkSize(Number(request.headers.get('content-length')));
  const body = await request.blob();
  checkSize(body.size);
  try {
    return JSON.parse(await body.text());
  } catch {
    throw new Refusal('invalid_input');
  }
}

/** A JSON endpoint: answers preflights, parses the body, and turns a `Refusal` into its 4xx reply. */
export function jsonEndpoint<Input>(
  schema: z.ZodType<Input>,
  answer: (input: Input, request: Request) => Promise<unknown>,
) {
  return async (request: Request): Promise<Response> => {
    if (request.method !== 'POST') {
      return new Response(null, { status: request.method === 'OPTIONS' ? 204 : 405, headers: CORS });
    }
    try {
      const input = parseOrRefuse(schema, await readJson(request));
      return Response.json(await answer(input, request), { headers: CORS });
    } catch (error) {
      if (error instanceof Refusal) {
        const { code, details } = error;
        return Response.json({ code, details }, { status: REFUSAL_STATUS[code] ?? CONFLICT, headers: CORS });
      }
      console.error(error);
      return Response.json({ code: 'server_error', details: {} }, { status: 500, headers: CORS });
    }
  };
}
