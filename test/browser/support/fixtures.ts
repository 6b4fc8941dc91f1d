import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { startBuiltPreview } from '../../../dev/preview-host.ts';
import { createWorld, type World } from '../../support/world.ts';
import { openPhone, type Phone, type PhoneOptions } from './phone.ts';

export { expect };

export const test = base.extend<{ world: World; open: (options?: PhoneOptions) => Promise<Phone> }>(
  {
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async world({}, use) {
      const world = await createWorld();
      await use(world);
      await world.end();
    },

    /** Opens phones on the world's server. The test fails if one logs an error or contacts another host. */
    async open({ browser, world }, use) {
      const preview = await startBuiltPreview(world.url);
      const phones: Phone[] = [];
      await use(async (options) => {
        const phone = await openPhone(browser, preview.url, options);
        phones.push(phone);
        return phone;
      });
      await Promise.all(phones.map((phone) => phone.close()));
      await preview.close();
      expect(phones.flatMap((phone) => phone.faults)).toEqual([]);
    },
  },
);

function textOutsideScreen() {
  const scrollsSideways = (element: Element | null) =>
    !!element &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir=auto], button, input')]
    .filter((element) => {
      const { left, right, width } = element.getBoundingClientRect();
      return (
        width > 0 &&
        (left < -1 || right > innerWidth + 1) &&
        !element.closest('[aria-hidden=true]') &&
        !scrollsSideways(element)
      );
    })
    .map((element) => element.textContent);
}

/** Fails on sideways overflow or a serious accessibility finding on the screen as it now stands. */
export async function expectSoundScreen({ page }: Phone) {
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        ({ playState, effect }) =>
          playState !== 'running' || effect.getTiming().iterations === Infinity,
      ),
  );
  expect(await page.evaluate(textOutsideScreen)).toEqual([]);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // A phone scrolls by touch, not by keyboard focus.
    .disableRules('scrollable-region-focusable')
    .analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(
    serious.map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`),
  ).toEqual([]);
}
