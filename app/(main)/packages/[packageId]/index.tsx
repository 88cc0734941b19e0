import { useLocalSearchParams, useRouter } from 'expo-router';

import { PackageDetail } from '@/components/package/PackageDetail';
import { useGoBack } from '@/hooks/use-go-back';

export default function PackageDetailRoute() {
  const { packageId } = useLocalSearchParams<{ packageId: string }>();
  const router = useRouter();
  const goBack = useGoBack();
  return (
    <PackageDetail
      key={packageId}
      packageId={packageId}
      onOpenPackage={(otherId) => router.replace(`/packages/${otherId}`)}
      onDeleted={goBack}
    />
  );
}
