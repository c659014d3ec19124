import type { networkInterfaces } from 'node:os';

/** Containers, virtual machines and VPNs have addresses that a phone on the same Wi-Fi cannot reach. */
const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|bridge|veth|virbr|vmnet|vbox|utun|tun|tailscale|wg)/i;

/** Returns the IPv4 address by which a phone reaches this machine, or loopback when there is no network. */
export function findLanAddress(interfaces: ReturnType<typeof networkInterfaces>): string {
  const lanInterface = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal, address }) => family === 'IPv4' && !internal && !address.startsWith('169.254.'));
  return lanInterface?.address ?? '127.0.0.1';
}
