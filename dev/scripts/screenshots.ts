// Takes the README's pictures from a running `npm run dev`.
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { chromiumOptions } from '../chromium.ts';
import { demoPassword, demoPeople, type PersonKey } from '../demo/people.ts';

interface Shot {
  person: PersonKey;
  colorScheme: 'dark' | 'light';
  /** The buttons to press, from Home. */
  taps: (string | RegExp)[];
}

const strips: Record<string, Shot[]> = {
  staff: [
    { person: 'daniel', colorScheme: 'dark', taps: [] },
    { person: 'daniel', colorScheme: 'light', taps: ['Attendance'] },
    { person: 'daniel', colorScheme: 'dark', taps: [/^Leaking pipe/] },
    { person: 'daniel', colorScheme: 'light', taps: ['My shifts'] },
  ],
  supervisor: [
    { person: 'maya', colorScheme: 'light', taps: [/^Notifications/] },
    { person: 'maya', colorScheme: 'dark', taps: ['Warehouse'] },
    { person: 'maya', colorScheme: 'light', taps: ['Approvals', /^Lift maintenance/] },
    { person: 'maya', colorScheme: 'dark', taps: ['Review plan'] },
  ],
};

const viewport = { width: 390, height: 844 };
const density = 2;
const [width, height, gap] = [viewport.width * density, viewport.height * density, 48];
const outline = (paint: string): Buffer =>
  Buffer.from(
    `<svg width="${width}" height="${height}"><rect x="2" y="2" width="${width - 4}" height="${height - 4}" rx="88" ${paint}/></svg>`,
  );

const browser = await chromium.launch(chromiumOptions());

async function take({ person, colorScheme, taps }: Shot): Promise<Buffer> {
  const page = await browser.newPage({ viewport, colorScheme, deviceScaleFactor: density });
  await page.goto(`http://127.0.0.1:${process.env.PREVIEW_PORT ?? 5173}/phone.html`);
  await page.getByLabel('Corporate username').fill(demoPeople[person].username);
  await page.getByLabel('Password', { exact: true }).fill(demoPassword);
  for (const name of ['Sign in', ...taps])
    await page.getByRole('button', { name, exact: true }).click();
  // Tiles, video and PDF each finish drawing in their own time.
  await page.waitForTimeout(4000);
  const picture = await page.screenshot();
  await page.close();
  return sharp(picture)
    .composite([
      { input: outline(''), blend: 'dest-in' },
      { input: outline('fill="none" stroke="gray" stroke-width="4"') },
    ])
    .toBuffer();
}

for (const [name, shots] of Object.entries(strips)) {
  const placed = [];
  for (const [index, shot] of shots.entries())
    placed.push({ input: await take(shot), top: 0, left: index * (width + gap) });
  await sharp({
    create: { width: shots.length * (width + gap) - gap, height, channels: 4, background: '#0000' },
  })
    .composite(placed)
    .toFile(`docs/screens-${name}.webp`);
}
await browser.close();
