/** On the web the library has no layers and needs the proprietary mapbox-gl, so it is left out. */
export function loadMapbox(): Promise<null> {
  return Promise.resolve(null);
}
