import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Config from 'react-native-config';
import { readBuildSettings } from '../../../app/adapters/build-settings';

jest.mock('react-native-config', () => ({}));
jest.mock('react-native-device-info', () => ({ getVersion: () => '1.0.0' }));

const good = { SERVER_URL: 'https://sitehand.example.org', ORGANIZATION_NAME: "St Mary's Şişli" };
const refusedInRelease = [
  ['SERVER_URL', 'http://sitehand.example.org'],
  ['SERVER_URL', 'HTTP://localhost:3000'],
  ['SERVER_URL', 'sitehand.example.org'],
  ['SERVER_URL', ''],
  ['ORGANIZATION_NAME', ' '],
];

describe('at launch', () => {
  function launch(build, settings) {
    jest.replaceProperty(globalThis, '__DEV__', build === 'debug');
    Object.assign(Config, good, settings);
    return readBuildSettings();
  }

  test('settings are read as people type them', () => {
    expect(launch('release', { SERVER_URL: ' https://example.org:8443/sitehand/ ' })).toEqual({
      serverUrl: 'https://example.org:8443/sitehand',
      organizationName: good.ORGANIZATION_NAME,
      version: '1.0.0',
    });
  });

  test('a debug build may use http', () => {
    const SERVER_URL = 'http://localhost:3000';
    expect(launch('debug', { SERVER_URL }).serverUrl).toBe(SERVER_URL);
  });

  test.each([...refusedInRelease, ['SERVER_URL', undefined], ['SERVER_URL', 'https://']])(
    'a release build refuses %s=%p by name',
    (name, value) => {
      expect(() => launch('release', { [name]: value })).toThrow(name);
    },
  );
});

describe("Xcode's build phase", () => {
  const SRCROOT = path.resolve('app/ios');
  const folder = mkdtempSync(path.join(tmpdir(), 'sitehand-env-'));
  afterAll(() => rmSync(folder, { recursive: true }));

  function build(CONFIGURATION, settings) {
    const ENVFILE = path.join(folder, '.env');
    const lines = Object.entries({ ...good, ...settings }).map((pair) => pair.join('='));
    writeFileSync(ENVFILE, lines.join('\n'));
    return spawnSync('sh', [path.join(SRCROOT, 'check-release-settings.sh')], {
      env: { PATH: process.env.PATH, CONFIGURATION, ENVFILE, SRCROOT },
      encoding: 'utf8',
    });
  }

  test('passes a release on https, and a debug build on http', () => {
    expect(build('Release', {}).status).toBe(0);
    expect(build('Release', { SERVER_URL: `"${good.SERVER_URL}"` }).status).toBe(0);
    expect(build('Debug', { SERVER_URL: 'http://localhost:3000' }).status).toBe(0);
  });

  test.each(refusedInRelease)('stops a release with %s=%p', (name, value) => {
    const { status, stderr } = build('Release', { [name]: value });
    expect(status).toBe(1);
    expect(stderr).toContain(name);
  });
});
