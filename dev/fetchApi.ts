import type { HttpMethod, PathWith, RequestOf, ResponseOf } from '../src/api/routeTypes';

/** Calls the API with a given token, for tools that act as several users at once. */
export async function fetchApi<Method extends HttpMethod, Path extends PathWith<Method>>(
  caller: { url: string; token: string },
  method: Method,
  pathTemplate: Path,
  request: RequestOf<Method, Path>,
): Promise<ResponseOf<Method, Path>> {
  const { path, query, body } = request as Record<string, Record<string, string> | undefined>;
  const route = pathTemplate.replace(/{(\w+)}/g, (_, name) => path?.[name] ?? '');
  const response = await fetch(`${caller.url}${route}?${new URLSearchParams(query)}`, {
    method: method.toUpperCase(),
    headers: { Authorization: `Bearer ${caller.token}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${route} returned ${response.status}: ${text.slice(0, 500)}`);
  }
  return JSON.parse(text || 'null');
}
