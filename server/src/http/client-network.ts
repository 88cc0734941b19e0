import ipaddr from 'ipaddr.js';

/** Some proxies, such as Azure Application Gateway, add the client's port in X-Forwarded-For. */
const ADDRESS_WITH_PORT_PATTERN = /^(?:([\d.]+)|\[(.+)\]):\d+$/;
const IPV6_PREFIX_GROUP_COUNT = 4;

/** Returns the IPv4 address, or the /64 prefix within which an IPv6 client chooses its addresses freely. */
export function getClientNetwork(clientAddress: string): string {
  const addressText = clientAddress.replace(ADDRESS_WITH_PORT_PATTERN, '$1$2');
  if (!ipaddr.isValid(addressText)) return addressText;
  const address = ipaddr.process(addressText);
  return address.kind() === 'ipv4'
    ? address.toString()
    : address.toNormalizedString().split(':', IPV6_PREFIX_GROUP_COUNT).join(':');
}
