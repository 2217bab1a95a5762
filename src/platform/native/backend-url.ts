import { Platform } from 'react-native';

/** Returns the server's address. A debug build defaults to the dev server, as an emulator or simulator reaches it. */
export function resolveBackendUrl(configuredUrl: string | undefined, isDebugBuild: boolean): string {
  if (isDebugBuild) return configuredUrl || `http://${Platform.OS === 'android' ? '10.0.2.2' : '127.0.0.1'}:3000`;
  if (configuredUrl?.startsWith('https://')) return configuredUrl;
  throw new Error(`BACKEND_URL must be an https URL in a release build, received "${configuredUrl ?? ''}"`);
}
