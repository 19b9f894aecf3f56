import ipaddr from 'ipaddr.js';

/** Identifies a client by its IPv4 address or its IPv6 /64, all of which one subscriber holds. */
export function getClientNetwork(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}
