/** Returns the route of a `cachetsign://` link. A route is returned unchanged. */
export function getDeepLinkRoute(url: string): string {
  return url.replace(/^cachetsign:\/+/, '/');
}
