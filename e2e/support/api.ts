import { randomUUID } from 'node:crypto';
import { apiUrl } from '../settings.mjs';

type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Calls the API as `session`, or anonymously. Throws on an error status. */
export async function callApi<Result = any>(
  session: { accessToken: string } | null,
  method: HttpMethod,
  path: string,
  body?: unknown,
  occurredAt = new Date(),
): Promise<Result> {
  const response = await fetch(apiUrl + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      'Idempotency-Key': randomUUID(),
      'Occurred-At': occurredAt.toISOString(),
      ...(session && { Authorization: `Bearer ${session.accessToken}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : (undefined as Result);
}
