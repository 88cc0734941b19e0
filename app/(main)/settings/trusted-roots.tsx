import { TrustedRootsScreen } from '@/components/trust/TrustedRootsScreen';

export default function TrustedRootsRoute() {
  return <TrustedRootsScreen />;
}
