export const platforms = ['android', 'ios'] as const;
export type Platform = (typeof platforms)[number];

/** The `dependencies` that `react-native config` prints. */
export type Autolinked = Record<string, { platforms: Record<Platform, object | null> }>;

/** Importing a library throws on a platform where it is not linked. */
const unlinked: Record<Platform, string[]> = { android: ['react-native-maps'], ios: [] };

export function linkingFaults(nativeLibraries: string[], autolinked: Autolinked): string[] {
  return platforms.flatMap((platform) =>
    nativeLibraries.flatMap((name) => {
      const linked = Boolean(autolinked[name]?.platforms[platform]);
      const wanted = !unlinked[platform].includes(name);
      if (linked === wanted) return [];
      return `${name} must ${wanted ? 'be' : 'not be'} linked on ${platform}`;
    }),
  );
}

/** Those of a bundle's files, named from the repository's root, that must not ship. */
export function strayFiles(platform: Platform, files: string[]): string[] {
  return files.filter(
    (file) =>
      /^(dev|test|bench)\//.test(file) ||
      unlinked[platform].some((name) => file.includes(`node_modules/${name}/`)),
  );
}
