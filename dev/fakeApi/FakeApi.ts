import type { AppServices } from '../../src/services/types';

export interface FakeRequest {
  method: string;
  path: string;
  headers: Headers;
  body: unknown;
}

export interface FakeResponse {
  status?: number;
  body?: unknown;
  headers?: Record<string, string>;
}

/** `parameters` holds the values of the route's `{name}` segments, in order. */
export type RouteHandler = (
  request: FakeRequest,
  ...parameters: string[]
) => FakeResponse | Promise<FakeResponse>;

interface Route {
  method: string;
  pattern: RegExp;
  handler: RouteHandler;
  remainingCount: number;
}

export function createErrorResponse(
  status: number,
  code: string,
  message = code,
  fields = {},
): FakeResponse {
  return { status, body: { code, message, fields } };
}

/** An in-memory HTTP API for component tests. The route added last answers first. */
export class FakeApi {
  readonly requests: FakeRequest[] = [];
  isReachable = true;
  private readonly routes: Route[] = [];

  constructor(private readonly baseUrl: AppServices['apiBaseUrl']) {}

  /** Answers `route`, for example `PUT /pins/{id}`, at most `count` times. */
  addRoute(
    route: string,
    handler: RouteHandler | FakeResponse,
    count = Infinity,
  ): void {
    const [method, path] = route.split(' ');
    this.routes.unshift({
      method,
      pattern: new RegExp(`^${path.replace(/\{\w+\}/g, '([^/]+)')}$`),
      handler: typeof handler === 'function' ? handler : () => handler,
      remainingCount: count,
    });
  }

  /** Returns the requests with `method` whose path starts with `pathPrefix`. */
  findRequests(method: string, pathPrefix: string): FakeRequest[] {
    return this.requests.filter(
      request =>
        request.method === method && request.path.startsWith(pathPrefix),
    );
  }

  readonly fetch = async (input: Request): Promise<Response> => {
    if (!this.isReachable) {
      throw new TypeError('Network request failed');
    }
    const text = await input.text();
    const request: FakeRequest = {
      method: input.method,
      path: input.url.slice(this.baseUrl.length).split('?')[0],
      headers: input.headers,
      body: text ? JSON.parse(text) : undefined,
    };
    this.requests.push(request);

    const abortion = new Promise<never>((_, reject) =>
      input.signal?.addEventListener('abort', () =>
        reject(new Error('Aborted')),
      ),
    );
    const {
      status = 200,
      body = null,
      headers,
    } = await Promise.race([this.routeRequest(request), abortion]);
    return new Response(JSON.stringify(body), { status, headers });
  };

  private routeRequest(request: FakeRequest): ReturnType<RouteHandler> {
    const route = this.routes.find(
      ({ method, pattern, remainingCount }) =>
        remainingCount > 0 &&
        method === request.method &&
        pattern.test(request.path),
    );
    if (!route) {
      return createErrorResponse(404, 'not_found');
    }
    route.remainingCount -= 1;
    return route.handler(
      request,
      ...(route.pattern.exec(request.path)?.slice(1) ?? []),
    );
  }
}
