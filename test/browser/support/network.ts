import type { APIResponse, Page, Route } from "@playwright/test";

type Exchange = { route: Route; response: APIResponse };

/** Lets the next such request reach the server, and keeps its answer from the page. */
export async function holdAnswer(page: Page, method: string, url: string) {
  let hold: (exchange: Exchange) => void;
  const held = new Promise<Exchange>((resolve) => (hold = resolve));
  let seen = 0;
  await page.route(url, async (route) => {
    if (route.request().method() !== method || seen++ > 0) return route.fallback();
    hold({ route, response: await route.fetch() });
  });
  return {
    deliver: () => held.then(({ route, response }) => route.fulfill({ response })),
    lose: () => held.then(({ route }) => route.abort()),
  };
}
