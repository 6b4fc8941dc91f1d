import { Platform } from 'react-native';

export const platforms = ['ios', 'android'] as const;

export function runOn(platform: (typeof platforms)[number]) {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });
}
