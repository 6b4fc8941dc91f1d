import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import appPackage from '../../app/package.json' with { type: 'json' };
import {
  linkingFaults,
  platforms,
  strayFiles,
  type Autolinked,
  type Platform,
} from './release-rules.ts';

const root = path.resolve(import.meta.dirname, '../..');
const app = path.join(root, 'app');
const dist = path.join(app, 'dist');
const packages = path.join(root, 'node_modules');

const hermesBuilds: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const hermesBuild = hermesBuilds[process.platform] ?? 'linux64-bin';
const hermesc = path.join(packages, 'hermes-compiler/hermesc', hermesBuild, 'hermesc');

/** Shows the program's output only if it fails. */
function run(program: string, args: string[]): string {
  const ran = spawnSync(program, args, { cwd: app, encoding: 'utf8', maxBuffer: Infinity });
  if (ran.error) throw ran.error;
  if (ran.status !== 0) stopOn(`${program} ${args.join(' ')} failed`, [ran.stdout, ran.stderr]);
  return ran.stdout;
}

function reactNative(command: string, options: Record<string, string | true> = {}): string {
  const flags = Object.entries(options).map(([name, value]) =>
    value === true ? `--${name}` : `--${name}=${value}`,
  );
  return run(process.execPath, [path.join(packages, 'react-native/cli.js'), command, ...flags]);
}

function stopOn(heading: string, faults: string[]): void {
  if (faults.length === 0) return;
  console.error([`${heading}:`, ...faults].join('\n  '));
  process.exit(1);
}

function checkLinking(): void {
  const native = Object.keys(appPackage.dependencies).filter((name) =>
    existsSync(path.join(packages, name, 'android')),
  );
  const { dependencies } = JSON.parse(reactNative('config')) as { dependencies: Autolinked };
  stopOn('Autolinking is wrong', linkingFaults(native, dependencies));
  console.log(`Autolinking: ${native.length} native libraries`);
}

function checkCodegen(platform: Platform): void {
  reactNative('codegen', { platform, outputPath: path.join(dist, platform, 'codegen') });
  console.log(`Codegen for ${platform}: done`);
}

function bundle(platform: Platform): void {
  const folder = path.join(dist, platform);
  const script = path.join(folder, 'index.js');
  const sourceMap = `${script}.map`;
  const bytecode = path.join(folder, 'index.hbc');

  mkdirSync(folder, { recursive: true });
  reactNative('bundle', {
    platform,
    dev: 'false',
    // As in Gradle's and Xcode's own builds. Metro's cache outlives a change to Babel's settings.
    minify: 'false',
    'reset-cache': true,
    'entry-file': 'index.js',
    'bundle-output': script,
    'sourcemap-output': sourceMap,
    'assets-dest': folder,
  });

  const { sources } = JSON.parse(readFileSync(sourceMap, 'utf8')) as { sources: string[] };
  const files = sources.map((source) => path.relative(root, source).replaceAll(path.sep, '/'));
  // With paths in another form, the search for strays would find nothing and pass.
  if (!files.includes('app/App.tsx')) stopOn(`The ${platform} source map lacks`, ['app/App.tsx']);
  stopOn(`The ${platform} bundle must not hold`, strayFiles(platform, files));

  run(hermesc, ['-O', '-w', '-emit-binary', '-out', bytecode, script]);
  const megabytes = (statSync(bytecode).size / 1e6).toFixed(2);
  console.log(`${path.relative(root, bytecode)}: ${files.length} modules, ${megabytes} MB`);
}

rmSync(dist, { recursive: true, force: true });
checkLinking();
for (const platform of platforms) checkCodegen(platform);
for (const platform of platforms) bundle(platform);
