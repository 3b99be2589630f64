import { addNetworkStateListener, getIpAddressAsync } from 'expo-network';

import type { Network } from '../network';

const UNSPECIFIED_ADDRESS = '0.0.0.0';
/** Self-assigned: Wi-Fi without a DHCP lease, or an iPhone's USB link to a Mac. */
const LINK_LOCAL_PREFIX = '169.254.';

export const network: Network = {
  // The network type is not consulted: it is not WIFI under a VPN or on Wi-Fi without internet.
  async getWifiAddress() {
    const address = await getIpAddressAsync().catch(() => null);
    if (!address || address === UNSPECIFIED_ADDRESS) return null;
    return address.startsWith(LINK_LOCAL_PREFIX) ? null : address;
  },

  onChange(listener) {
    const subscription = addNetworkStateListener(() => listener());
    return () => subscription.remove();
  },
};
