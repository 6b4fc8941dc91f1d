import type { Browser } from '@playwright/test';
import type { Conditions } from '../../../dev/preview/stand-ins/conditions.ts';

export interface PhoneOptions {
  as?: { username: string; password: string };
  conditions?: Partial<Conditions>;
  width?: number;
  height?: number;
  colorScheme?: 'dark' | 'light';
  locale?: string;
  deviceScaleFactor?: number;
}

export type Phone = Awaited<ReturnType<typeof openPhone>>;

/** The app in Chromium, on a phone whose time zone is not the facility's. */
export async function openPhone(
  browser: Browser,
  previewUrl: string,
  { as, conditions = {}, width = 390, height = 844, ...options }: PhoneOptions = {},
) {
  const context = await browser.newContext({
    viewport: { width, height },
    timezoneId: 'America/Los_Angeles',
    colorScheme: 'dark',
    ...options,
  });
  const page = await context.newPage();

  const faults: string[] = [];
  page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
  page.on('console', (line) => {
    // Chromium itself logs every refusal and broken connection, which tests cause on purpose.
    if (line.type() === 'error' && !line.text().startsWith('Failed to load resource'))
      faults.push(line.text());
  });
  page.on('request', (request) => {
    const { hostname } = new URL(request.url());
    if (!['', '127.0.0.1', 'localhost'].includes(hostname)) faults.push(`Contacted ${hostname}`);
  });

  const phone = {
    page,
    faults,
    button: (name: string | RegExp) => page.getByRole('button', { name, exact: true }),
    tab: (name: string) => page.getByRole('tab', { name }),
    field: (name: string) => page.getByLabel(name, { exact: true }).filter({ visible: true }),
    /** Only what shows: the screens under the top one are still in the page. */
    text: (text: string | RegExp) =>
      page
        .getByText(text, { exact: true })
        .filter({ visible: true })
        .and(page.locator(':not([aria-hidden=true] *)')),
    set: (change: Partial<Conditions>) =>
      page.evaluate((to) => window.phone.handset.set(to), change),
    expireSignIn: () => page.evaluate(() => window.phone.expireSignIn()),
    async signIn({ username, password }: { username: string; password: string }) {
      await phone.field('Corporate username').fill(username);
      await phone.field('Password').fill(password);
      await phone.button('Sign in').click();
    },
    close: () => context.close(),
  };

  await page.goto(`${previewUrl}/phone.html`);
  await phone.set(conditions);
  if (as) {
    await phone.signIn(as);
    await phone.tab('Home').waitFor();
  }
  return phone;
}
