import ipaddr from 'ipaddr.js';

/** What limits count as one caller. On IPv6 a household has a whole /64 to choose from. */
export function callerNetworkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}
