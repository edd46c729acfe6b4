import { expect, test } from "vitest";
import { getClientNetwork, isAddressRange } from "./network-address.ts";

test.for([
  ["203.0.113.9", "203.0.113.9"],
  ["::ffff:203.0.113.9", "203.0.113.9"],
  ["2001:db8:1:2:3:4:5:6", "2001:db8:1:2::"],
  ["2001:DB8:1:2::ffff", "2001:db8:1:2::"],
  ["2001:db8:1:3::1", "2001:db8:1:3::"],
  ["fe80::1%eth0", "fe80::"],
  ["not an address", "unknown"],
])("the network of %s is %s", ([ip, expected]) => {
  expect(getClientNetwork({ ip })).toBe(expected);
});

test.for(["127.0.0.1", "10.0.0.0/8", "::1", "fd00::/8"])("%s is an address range", (text) => {
  expect(isAddressRange(text)).toBe(true);
});

test.for(["1", "true", "10.0.0.0/33", "proxy.example"])("%s is not an address range", (text) => {
  expect(isAddressRange(text)).toBe(false);
});
