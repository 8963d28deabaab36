import { MAX_PAGE_SIZE, type Page, type PageQuery } from '@loupe/domain/api/page';
import { refusalSchema } from '@loupe/domain/api/refusal';
import { buildPath, type Route, type RouteReply, type RouteRequest } from '@loupe/domain/api/route';
import { MINUTE_MS } from '@loupe/domain/time/durations';

import { secureUrlSchema } from '../../settings';
import { getRequiredSetting } from '../program';

const REQUEST_TIMEOUT_MS = MINUTE_MS;

function getServerUrl(): string {
  const { data, error } = secureUrlSchema.safeParse(getRequiredSetting('PUBLIC_URL'));
  if (error) throw new Error(`PUBLIC_URL ${error.issues[0]?.message}.`);
  return data.replace(/\/+$/, '');
}

/** Throws the server's own message if it refuses the request. */
export async function sendRequest(method: string, path: string, body?: unknown): Promise<Response> {
  const serverUrl = getServerUrl();
  const response = await fetch(serverUrl + path, {
    method,
    headers: {
      authorization: `Bearer ${getRequiredSetting('OFFICE_API_KEY')}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch((cause: unknown) => {
    throw new Error(`No reply from ${serverUrl}`, { cause });
  });
  if (response.ok) return response;
  if (response.status === 401) throw new Error(`${serverUrl} does not accept OFFICE_API_KEY.`);
  const refusal = refusalSchema.safeParse(await response.json().catch(() => null)).data;
  throw new Error(refusal?.message ?? `${serverUrl} replied with status ${response.status}.`);
}

export async function callRoute<R extends Route>(
  route: R,
  { params, query, body }: RouteRequest<R>,
): Promise<RouteReply<R>> {
  const search = new URLSearchParams();
  for (const [name, value] of Object.entries<string | number | undefined>(query ?? {})) {
    if (value !== undefined) search.set(name, String(value));
  }
  const path = `${buildPath(route, params)}?${search.toString()}`;
  const response = await sendRequest(route.method, path, body);
  return (await response.json()) as RouteReply<R>;
}

/** Follows `nextCursor` until the list ends or `maxCount` items have arrived. */
export async function fetchItems<Item>(
  fetchPage: (pageQuery: PageQuery) => Promise<Page<Item>>,
  maxCount = Infinity,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({
      cursor,
      limit: Math.min(MAX_PAGE_SIZE, maxCount - items.length),
    });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor && items.length < maxCount);
  return items;
}
