/** The server that serves the web build is also its API. */
export function getApiUrl(): string {
  return window.location.origin;
}
