import type { BrowserContext } from '@playwright/test';

/** Paper draws an empty box in place of the icon, and only warns. */
const MISSING_ICON = 'Tried to use the icon';

/** Gives a list that grows with each error, and stops every request that is not to the preview. */
export async function watchForProblems(context: BrowserContext, ownHost: string) {
  const problems: string[] = [];
  context.on('console', message => {
    if (message.type() === 'error' || message.text().includes(MISSING_ICON)) {
      problems.push(`Console: ${message.text()}`);
    }
  });
  context.on('weberror', thrown => {
    problems.push(`Page error: ${thrown.error().stack || thrown.error().message}`);
  });

  const isOutside = (url: URL) => url.host !== ownHost;
  await context.route(isOutside, route => {
    problems.push(`Outside request: ${route.request().url()}`);
    return route.abort();
  });
  await context.routeWebSocket(isOutside, socket => {
    problems.push(`Outside request: ${socket.url()}`);
    return socket.close();
  });
  return problems;
}
