/**
 * The router's name for one of the app's paths. It takes the start of `/approvals` for the web app's base,
 * `/app`, and cuts it off, unless the route's groups come first.
 */
export function routeOf(path: string): string {
  return path.replace(/^\/approvals(\/(?=\w))?/, (start, deeper) =>
    deeper ? `/(signed-in)${start}` : `/(signed-in)/(tabs)${start}`,
  );
}
