import { isIP } from "node:net";
import type { FastifyRequest } from "fastify";
import ipaddr from "ipaddr.js";

/** Accepts an IP address or a CIDR range. ipaddr.js alone would read a hop count such as "1" as 0.0.0.1. */
export function isAddressRange(text: string): boolean {
  const [address = ""] = text.split("/");
  return isIP(address) !== 0 && (text === address || ipaddr.isValidCIDR(text));
}

/** Returns the client's IPv4 address, or the /64 of its IPv6 address, since one subscriber holds a whole /64. */
export function getClientNetwork({ ip }: FastifyRequest): string {
  if (!ip || !ipaddr.isValid(ip)) return "unknown";
  const address = ipaddr.process(ip);
  return String(address.kind() === "ipv4" ? address : ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`));
}
