/** On a phone, Back already goes through the router. */
export function useBrowserBackRouting(): void {}
