import type { paths } from './schema';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type PathWith<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends undefined ? never : Path;
}[keyof paths];

type JsonOf<Message> = Message extends { content: { 'application/json': infer Json } }
  ? Json
  : undefined;

type RouteRequest<Route> = Route extends { parameters: infer Parameters; requestBody?: infer Body }
  ? Omit<Parameters, 'header' | 'cookie'> &
      ([Body] extends [undefined] ? { body?: never } : { body: JsonOf<NonNullable<Body>> })
  : never;

type RouteResponse<Route> = Route extends { responses: infer Responses }
  ? JsonOf<Responses[Exclude<keyof Responses, 'default'>]>
  : never;

/** The `path` parameters, `query` parameters and `body` that a route takes. */
export type RequestOf<Method extends HttpMethod, Path extends PathWith<Method>> = RouteRequest<
  paths[Path][Method]
>;

export type ResponseOf<Method extends HttpMethod, Path extends PathWith<Method>> = RouteResponse<
  paths[Path][Method]
>;
