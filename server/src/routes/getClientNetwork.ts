import ipaddr from 'ipaddr.js';

/** The key of the per-IP rate limits: an IPv4 address, or the /64 prefix within which an IPv6 client chooses its own. */
export function getClientNetwork(ipAddress = ''): string {
  if (!ipaddr.isValid(ipAddress)) {
    return ipAddress;
  }
  const address = ipaddr.process(ipAddress);
  const network = address.kind() === 'ipv6' ? ipaddr.IPv6.networkAddressFromCIDR(`${ipAddress}/64`) : address;
  return network.toString();
}
