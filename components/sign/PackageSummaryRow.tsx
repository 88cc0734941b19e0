import FileText from 'lucide-react-native/icons/file-text';

import { ListRow } from '@/components/ui/ListRow';
import { SignerProgress } from '@/components/ui/SignerProgress';
import { countSignedSigners } from '@/services/packages/package-status';
import type { PackageRecord } from '@/types/package.type';

export function PackageSummaryRow({ record }: { record: PackageRecord }) {
  return (
    <ListRow icon={FileText} title={record.title}>
      <SignerProgress signedCount={countSignedSigners(record)} signerCount={record.signers.length} />
    </ListRow>
  );
}
