import { resolve } from 'node:path';
import { drawTiles } from './draw-tiles.ts';
import { SitesError } from './geojson.ts';

const folder = 'app/assets/tiles';
const [file, ...others] = process.argv.slice(2);

try {
  if (!file || others.length > 0) throw new SitesError('Usage: npm run tiles -- sites.geojson');

  const { bytes, credit } = await drawTiles(
    // npm runs a script in the project's root, wherever the command was typed.
    resolve(process.env.INIT_CWD ?? '', file),
    resolve(import.meta.dirname, '../..', folder),
    (tiles) => console.log(`Drawing ${tiles} tiles in each theme…`),
  );
  console.log(`Wrote ${(bytes / 1e6).toFixed(1)} MB to ${folder}.`);
  if (credit) console.log(`The map will show the credit "${credit}".`);
} catch (error) {
  if (!(error instanceof SitesError)) throw error;
  console.error(`${error.message}\nThe tiles were left as they were.`);
  process.exitCode = 1;
}
