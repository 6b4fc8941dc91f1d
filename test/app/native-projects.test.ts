import { readdirSync, readFileSync } from 'node:fs';
import { name } from '../../app/app.json';
import { version } from '../../app/package.json';

const read = (file) => readFileSync(`app/${file}`, 'utf8');
const xcodeProject = read('ios/Sitehand.xcodeproj/project.pbxproj');

test("both projects carry the package's version", () => {
  expect(read('android/app/build.gradle')).toContain(`versionName "${version}"`);
  expect(xcodeProject.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([version, version]);
});

test('both projects start the component that the entry point registers', () => {
  expect(read('android/app/src/main/java/com/sitehand/app/MainActivity.kt')).toContain(`"${name}"`);
  expect(read('ios/Sitehand/AppDelegate.swift')).toContain(`withModuleName: "${name}"`);
});

test.each(readdirSync('app/assets/fonts').filter((file) => file.endsWith('.ttf')))(
  'iOS bundles and registers %s',
  (font) => {
    expect(xcodeProject).toContain(`/* ${font} in Resources */,`);
    expect(read('ios/Sitehand/Info.plist')).toContain(`<string>${font}</string>`);
  },
);
