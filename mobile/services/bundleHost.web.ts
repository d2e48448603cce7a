export function bundleHost(): string {
  return window.location.hostname;
}
