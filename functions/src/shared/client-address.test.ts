import { getClientAddress } from './client-address';

test('ignores the entries that the client supplied', () => {
  expect(getClientAddress('198.51.100.1, 203.0.113.7')).toBe('203.0.113.7');
});

test('groups IPv6 addresses by their /64 prefix', () => {
  expect(getClientAddress('2001:db8:0:1::1')).toBe(getClientAddress('2001:db8:0:1::2'));
});

test('separates different IPv6 prefixes', () => {
  expect(getClientAddress('2001:db8:0:1::1')).not.toBe(getClientAddress('2001:db8:0:2::1'));
});
