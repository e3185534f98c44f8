import { useLocalSearchParams } from 'expo-router';
import { Paywall } from '@/features/subscription/paywall';

export default function PaywallRoute() {
  return <Paywall reason={useLocalSearchParams<{ reason?: string }>().reason} />;
}
