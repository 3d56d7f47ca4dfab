import {IPv6} from 'ipaddr.js';

/** Returns the subject of a per-IP limit. One IPv6 subscriber controls a whole /64 network. */
export function getClientNetwork(ipAddress: string): string {
  if (!IPv6.isValid(ipAddress)) {
    return ipAddress;
  }
  const address = IPv6.parse(ipAddress);
  return address.isIPv4MappedAddress()
    ? address.toIPv4Address().toString()
    : IPv6.networkAddressFromCIDR(`${ipAddress}/64`).toString();
}
