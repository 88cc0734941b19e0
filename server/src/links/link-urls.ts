const APP_SCHEME = 'cachetsign';

interface DownloadTarget {
  packageId: string;
  sha256: string;
}

function toDownloadQuery({ packageId, sha256 }: DownloadTarget): string {
  return new URLSearchParams({ packageId, sha256 }).toString();
}

export function getSignInPageUrl(publicUrl: string, token: string): string {
  return `${publicUrl}/links/sign-in?token=${token}`;
}

export function getSignInAppUrl(token: string): string {
  return `${APP_SCHEME}://verify?token=${token}`;
}

export function getDownloadPageUrl(publicUrl: string, target: DownloadTarget): string {
  return `${publicUrl}/links/download?${toDownloadQuery(target)}`;
}

export function getDownloadAppUrl(target: DownloadTarget): string {
  return `${APP_SCHEME}://download?${toDownloadQuery(target)}`;
}
