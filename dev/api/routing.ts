import type { ApiError } from "../../src/api/apiError";
import type { Account, ErrorCode } from "../../src/api/generated";
import type { Page } from "../../src/api/pagedApi";

const DEFAULT_PAGE_SIZE = 20;

export interface FakeRequest<Body = unknown, Query = Record<string, unknown>> {
  /** The method and path template, such as "GET /leads/{id}". */
  route: string;
  params: { id: string };
  query: Query;
  body: Body;
  token: string | null;
  /** The token's account. Undefined only on a route that needs none. */
  account: Account;
}

/** Handlers by route. A handler returns the response body, or undefined for a 204. */
export type Routes = Record<string, (request: FakeRequest<never, never>) => unknown>;

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly params: ApiError["params"] = {},
  ) {
    super(`${status} ${code}`);
  }
}

export function getRecord<Item>(records: Map<string, Item>, id: string): Item {
  const record = records.get(id);
  if (!record) throw new HttpError(404, "not_found");
  return record;
}

export function storeRecord<Item extends { id: string }>(
  records: Map<string, Item>,
  record: Item,
): Item {
  records.set(record.id, record);
  return record;
}

export function updateRecord<Item extends { id: string }>(
  records: Map<string, Item>,
  id: string,
  changes: Partial<Item>,
): Item {
  return storeRecord(records, { ...getRecord(records, id), ...changes });
}

interface PageQuery {
  cursor?: string | null;
  limit?: number;
}

export function getPage<Item extends { id: string }>(
  items: Iterable<Item>,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery = {},
): Page<Item> {
  const allItems = [...items];
  const start = cursor ? allItems.findIndex(({ id }) => id === cursor) : 0;
  return {
    items: allItems.slice(start, start + limit),
    nextCursor: allItems[start + limit]?.id ?? null,
  };
}
