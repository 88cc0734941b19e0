import { ANDROID_SHARE_URL, OPENED_FILE_URL_PATTERN } from '@/constants/incoming-urls';

/** Stops the router from handling URLs that carry files, which `IncomingFileSource` reports instead. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (path !== ANDROID_SHARE_URL && !OPENED_FILE_URL_PATTERN.test(path)) return path;
  return initial ? '/' : null;
}
