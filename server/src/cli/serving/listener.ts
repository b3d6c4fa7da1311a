import { isIPv6 } from 'node:net';

export interface Listener {
  host: string;
  port: number;
}

export function urlOf({ host, port }: Listener): string {
  const reachable = host === '0.0.0.0' || host === '::' ? 'localhost' : host;
  return `http://${isIPv6(reachable) ? `[${reachable}]` : reachable}:${port}`;
}
