import { findLanAddress } from './lanAddress.mjs';

const lo = [{ family: 'IPv4', address: '127.0.0.1', internal: true }];

function createInterface(address: string) {
  return [{ family: 'IPv4', address, internal: false }];
}

test('the Wi-Fi address wins over a container bridge', () => {
  const interfaces = { lo, docker0: createInterface('172.17.0.1'), wlan0: createInterface('192.168.1.20') };
  expect(findLanAddress(interfaces)).toBe('192.168.1.20');
});

test('a machine without a network uses loopback', () => {
  expect(findLanAddress({ lo, eth0: createInterface('169.254.3.4') })).toBe('127.0.0.1');
});
