import type { PlatformOSType } from 'react-native';

// The Android emulator reaches its host's loopback interface at 10.0.2.2.
const ANDROID_DEVELOPMENT_URL = 'http://10.0.2.2:8000';
const IOS_DEVELOPMENT_URL = 'http://localhost:8000';

interface BuildSettings {
  configuredUrl: string | undefined;
  isDebugBuild: boolean;
  platform: PlatformOSType;
}

/** Throws in a release build unless `configuredUrl` is an HTTPS address. */
export function resolveApiBaseUrl({
  configuredUrl = '',
  isDebugBuild,
  platform,
}: BuildSettings): string {
  if (!isDebugBuild && !configuredUrl.startsWith('https://')) {
    throw new Error(
      `API_URL must start with https:// in a release build, got '${configuredUrl}'.`,
    );
  }
  if (configuredUrl) {
    return configuredUrl.replace(/\/+$/, '');
  }
  return platform === 'android' ? ANDROID_DEVELOPMENT_URL : IOS_DEVELOPMENT_URL;
}
