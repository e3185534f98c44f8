import { getNetworkStateAsync } from 'expo-network';

/** Asks the system whether it has a connection. It sends nothing. */
export async function isOnline(): Promise<boolean> {
  return (await getNetworkStateAsync()).isConnected !== false;
}
