import * as valibot from 'valibot';

/** A refusal, which the fake answers with the server's error body. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly headers: Record<string, string> = {},
    readonly fieldErrors?: { field: string; code: string; message: string }[],
  ) {
    super(`Request refused with status ${status} and code ${code}`);
  }
}

export interface FakeRequest {
  /** The method and path pattern, such as `PATCH /simulations/{id}`. */
  route: string;
  /** The value of `{id}` in the path. */
  id: string | null;
  query: Record<string, string>;
  token: string | null;
  body: unknown;
}

export interface FakeReply {
  status?: number;
  /** Undefined gives an empty 204. */
  body?: unknown;
  hasEtag?: boolean;
}

export type Routes = Record<string, (request: FakeRequest) => FakeReply>;

export function parseInput<Output>(
  schema: valibot.GenericSchema<unknown, Output>,
  input: unknown,
): Output {
  const result = valibot.safeParse(schema, input);
  if (result.success) return result.output;
  const fieldErrors = result.issues.map((issue) => ({
    field: valibot.getDotPath(issue) ?? 'body',
    code: issue.type,
    message: issue.message,
  }));
  throw new HttpError(422, 'validation_failed', {}, fieldErrors);
}

export async function readRequest(request: Request): Promise<FakeRequest> {
  const url = new URL(request.url);
  const id = /^\/simulations\/(.+)$/.exec(url.pathname)?.[1] ?? null;
  const text = await request.text();
  return {
    route: `${request.method} ${id ? '/simulations/{id}' : url.pathname}`,
    id,
    query: Object.fromEntries(url.searchParams),
    token: request.headers.get('Authorization')?.replace('Bearer ', '') ?? null,
    body: text === '' ? undefined : JSON.parse(text),
  };
}

export function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

const JSON_HEADERS = { 'Content-Type': 'application/json' };

export function createResponse(
  { status = 200, body, hasEtag }: FakeReply,
  ifNoneMatch: string | null,
): Response {
  if (body === undefined) return new Response(null, { status: 204 });
  const text = JSON.stringify(body);
  if (!hasEtag) return new Response(text, { status, headers: JSON_HEADERS });
  const headers = { ETag: `"${hashText(text)}"`, 'Cache-Control': 'private, no-cache' };
  if (ifNoneMatch === headers.ETag) return new Response(null, { status: 304, headers });
  return new Response(text, { status, headers: { ...JSON_HEADERS, ...headers } });
}

export function createErrorResponse({
  status,
  code,
  message,
  fieldErrors,
  headers,
}: HttpError): Response {
  return new Response(JSON.stringify({ code, message, fieldErrors }), {
    status,
    headers: { ...JSON_HEADERS, ...headers },
  });
}
