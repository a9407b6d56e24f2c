import type { Page } from '@playwright/test';

/** The next write to this path is carried out, and the link is cut before its answer. */
export async function loseNextAnswer(page: Page, path: string) {
  let isLost = false;
  await page.route(
    url => url.pathname === path,
    async route => {
      if (isLost || route.request().method() === 'GET') return route.fallback();
      isLost = true;
      await route.fetch();
      await route.abort();
    },
  );
}
