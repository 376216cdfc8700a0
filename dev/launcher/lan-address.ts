import type { NetworkInterfaceInfo } from 'node:os';

/** Containers, virtual machines and VPNs add interfaces that a phone cannot reach. */
const VIRTUAL_INTERFACE_NAME =
  /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|u?tun|tap|wg|tailscale|VirtualBox|VMware)/i;

/** Returns this computer's IPv4 address on the local network. */
export function findLanAddress(interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>): string | undefined {
  return Object.entries(interfaces)
    .flatMap(([name, addresses = []]) => (VIRTUAL_INTERFACE_NAME.test(name) ? [] : addresses))
    .find(
      ({ family, internal, address }) => family === 'IPv4' && !internal && !address.startsWith('169.254.'),
    )?.address;
}
