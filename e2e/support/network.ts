import type { Page, Route, WebSocketRoute } from '@playwright/test';

// Playwright's own offline mode also blocks the bundle and its images, which a
// phone holds locally. These functions cut off only the API, and survive a reload.

const API_PATTERN = /^\w+:\/\/[^/]+\/api\//;
const OFFLINE_KEY = 'isOffline';

const offlinePages = new WeakSet<Page>();
const socketsByPage = new WeakMap<Page, WebSocketRoute[]>();

type RestoreRoute = () => Promise<void>;

export async function installNetworkControl(page: Page) {
  const sockets: WebSocketRoute[] = [];
  socketsByPage.set(page, sockets);

  await page.addInitScript(key => {
    Object.defineProperty(navigator, 'onLine', {
      get: () => sessionStorage.getItem(key) !== 'true',
    });
  }, OFFLINE_KEY);
  await page.route(API_PATTERN, route =>
    offlinePages.has(page)
      ? route.abort('internetdisconnected')
      : route.fallback(),
  );
  await page.routeWebSocket(API_PATTERN, async socket => {
    if (offlinePages.has(page)) {
      await socket.close();
    } else {
      sockets.push(socket, socket.connectToServer());
    }
  });
}

async function reportNetworkState(page: Page, state: 'online' | 'offline') {
  await page.evaluate(
    ([key, eventName]) => {
      sessionStorage.setItem(key, String(eventName === 'offline'));
      window.dispatchEvent(new Event(eventName));
    },
    [OFFLINE_KEY, state],
  );
}

export async function goOffline(page: Page) {
  offlinePages.add(page);
  await reportNetworkState(page, 'offline');
  const sockets = socketsByPage.get(page)?.splice(0) ?? [];
  await Promise.all(sockets.map(socket => socket.close()));
}

export async function goOnline(page: Page) {
  offlinePages.delete(page);
  await reportNetworkState(page, 'online');
}

async function interceptRoute(
  page: Page,
  pathPrefix: string,
  handler: (route: Route) => unknown,
): Promise<RestoreRoute> {
  const matchesUrl = (url: URL) => url.pathname.startsWith(`/api${pathPrefix}`);
  await page.route(matchesUrl, handler);
  return () => page.unroute(matchesUrl, handler);
}

/** Answers API paths that start with `pathPrefix` with an error. */
export function failRoute(
  page: Page,
  pathPrefix: string,
  {
    status = 500,
    code = 'internal_error',
    message = 'Something went wrong on our side. Please try again in a moment.',
  } = {},
) {
  return interceptRoute(page, pathPrefix, route =>
    route.fulfill({ status, json: { code, message, fields: {} } }),
  );
}

/** Leaves API paths that start with `pathPrefix` unanswered. */
export function hangRoute(page: Page, pathPrefix: string) {
  return interceptRoute(page, pathPrefix, () => {});
}

/** Answers exactly the API path `path` with `json`, for a state that the shared demo data cannot show. */
export async function stubRoute(page: Page, path: string, json: object) {
  await page.route(
    url => url.pathname === `/api${path}`,
    route => route.fulfill({ json }),
  );
}
