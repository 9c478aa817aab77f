import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import type { HttpMethod, PathWith, RequestOf, ResponseOf } from '../../src/api/routeTypes';

/** Thrown by a handler to answer with the API's error body. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly details: object = {},
  ) {
    super(code);
  }
}

export interface RecordedRequest {
  route: string;
  body: unknown;
}

interface Route {
  name: string;
  pattern: RegExp;
  handle(request: never): unknown;
}

/** An axios adapter whose handlers are typed from the OpenAPI file. */
export class Router {
  readonly requests: RecordedRequest[] = [];
  /** `hanging`: no request arrives. `losingResponses`: requests arrive, and no response does. */
  network: 'up' | 'down' | 'hanging' | 'losingResponses' = 'up';
  /** Delays a hanging request. A test replaces it to skip the wait. */
  waitForTimeout = (timeoutMs?: number): Promise<void> =>
    new Promise(resolve => setTimeout(resolve, timeoutMs));

  private readonly routes: Route[] = [];

  /** Adds a handler, which takes precedence over earlier ones for the same route. */
  addRoute<Method extends HttpMethod, Path extends PathWith<Method>>(
    method: Method,
    path: Path,
    handle: (
      request: RequestOf<Method, Path>,
    ) => ResponseOf<Method, Path> | Promise<ResponseOf<Method, Path>>,
  ): void {
    const pattern = new RegExp(`^${method} ${path.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`);
    this.routes.unshift({ name: `${method} ${path}`, pattern, handle });
  }

  /** Returns the bodies that a route has received. `route` has the form "post /sync". */
  listBodies(route: string): unknown[] {
    return this.requests.filter(request => request.route === route).map(({ body }) => body);
  }

  readonly adapter = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    const { network } = this;
    if (network === 'hanging') {
      await this.waitForTimeout(config.timeout);
      throw new AxiosError('timeout', AxiosError.ETIMEDOUT, config);
    }
    const response = network === 'down' ? null : await this.respond(config);
    if (!response || network === 'losingResponses') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    if (response.status >= 400) {
      throw new AxiosError('Request failed', undefined, config, undefined, response);
    }
    return response;
  };

  private async respond(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const envelope = { config, headers: {}, statusText: '' };
    try {
      const data = await this.dispatch(config);
      return { ...envelope, status: data === undefined ? 204 : 200, data: JSON.stringify(data) };
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw error;
      }
      const { status, code, message, details } = error;
      return { ...envelope, status, data: { code, message, details } };
    }
  }

  private dispatch({ method, url, params, data }: InternalAxiosRequestConfig): unknown {
    for (const route of this.routes) {
      const match = route.pattern.exec(`${method} ${url}`);
      if (match) {
        const body = data && JSON.parse(data);
        this.requests.push({ route: route.name, body });
        return route.handle({ path: match.groups, query: params, body } as never);
      }
    }
    throw new HttpError(404, 'not_found');
  }
}
