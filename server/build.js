import { readFileSync } from 'node:fs';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync(new URL('package.json', import.meta.url), 'utf8'));

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: {
    main: 'src/main.ts',
    migrate: 'src/migrate.ts',
    'heic-worker': 'src/media/heic-worker.js',
  },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // core ships as TypeScript, so it is bundled; npm packages are installed beside the build.
  external: Object.keys(dependencies).filter((name) => !name.startsWith('@sitehand/')),
});
