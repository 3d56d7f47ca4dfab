const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** Traffic to a loopback host does not leave the machine, so it needs no TLS. */
export function isLoopbackUrl(url: string): boolean {
  return LOOPBACK_HOSTNAMES.includes(new URL(url).hostname);
}
