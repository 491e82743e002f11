import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

const ADDRESS_WITH_PORT = /\[([^\][]+)\](?::\d+)?|\b(\d{1,3}(?:\.\d{1,3}){3}):\d+/g;

/** What limits count as one caller. On IPv6 one customer may have a whole /48 to choose from. */
export function callerNetworkOf(request: FastifyRequest): string {
  // Some proxies add each hop's port, and Fastify then takes it for no address at all.
  const { headers } = request.raw;
  headers['x-forwarded-for'] &&= String(headers['x-forwarded-for']).replace(
    ADDRESS_WITH_PORT,
    '$1$2',
  );
  if (!ipaddr.isValid(request.ip)) return 'unknown';
  return ipaddr.process(request.ip).toByteArray().slice(0, 6).join('.');
}
