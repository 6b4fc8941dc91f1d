import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

// With two versions, tests and tooling would run on another copy than the one that ships.
test('a package has the same version in every manifest that declares it', () => {
  const declared = ['.', 'app', 'core', 'server'].flatMap((folder) => {
    const manifest = JSON.parse(readFileSync(`${folder}/package.json`, 'utf8'));
    return Object.entries({ ...manifest.dependencies, ...manifest.devDependencies });
  });
  const versions = new Map(declared);

  expect(declared.filter(([name, version]) => version !== versions.get(name))).toEqual([]);
});
