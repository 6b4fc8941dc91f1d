import Config from 'react-native-config';
import { getVersion } from 'react-native-device-info';
import type { BuildInfo } from '../src/services/device';

/** Throws on a bad setting, so that no password is ever sent in the clear by a release build. */
export function readBuildSettings(): BuildInfo & { serverUrl: string } {
  const serverUrl = Config.SERVER_URL?.trim().replace(/\/+$/, '') ?? '';
  const scheme = /^(https?):\/\/[^\s?#]+$/i.exec(serverUrl)?.[1]?.toLowerCase();
  if (!scheme) throw new Error('SERVER_URL must be an address like https://sitehand.example.org');
  if (scheme === 'http' && !__DEV__) throw new Error('A release build needs an https SERVER_URL');

  const organizationName = Config.ORGANIZATION_NAME?.trim();
  if (!organizationName) throw new Error('ORGANIZATION_NAME is not set');

  return { serverUrl, organizationName, version: getVersion() };
}
