import { createHmac } from 'node:crypto';
import ipaddr from 'ipaddr.js';
import type { Config } from '../config.js';

function computeHmac(config: Config, message: string): string {
  return createHmac('sha256', config.AUTH_CODE_SECRET).update(message).digest('hex');
}

export function hashEmail(config: Config, email: string): string {
  return computeHmac(config, `email:${email}`);
}

export function hashSignInCode(config: Config, email: string, code: string): string {
  return computeHmac(config, `code:${code}:${email}`);
}

/** Hashes an IPv4 address, or the /64 prefix of an IPv6 address, which one subscriber controls. */
export function hashIpAddress(config: Config, ipAddress: string): string {
  const bytes = ipaddr.isValid(ipAddress) ? ipaddr.process(ipAddress).toByteArray() : [];
  return computeHmac(config, `ip:${bytes.slice(0, 8).join('.')}`);
}
