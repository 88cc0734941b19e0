import Calculator from 'lucide-react-native/icons/calculator';
import Lock from 'lucide-react-native/icons/lock';
import Pointer from 'lucide-react-native/icons/pointer';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Signature from 'lucide-react-native/icons/signature';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { PrepareEditor } from '@/hooks/prepare/use-prepare-editor';
import { listDocumentNotices } from '@/services/prepare/document-restrictions';
import { SELECT_MODE } from '@/services/prepare/editor-store';

const NOTICE_ICONS = {
  alreadySigned: ShieldCheck,
  calculations: Calculator,
  formFields: Pointer,
  noNewSignatureFields: Signature,
  publisherRestricted: Lock,
};

/** Explains what the file does and does not permit. */
export function NoticeSheet({ editor }: { editor: PrepareEditor }) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={editor.mode.kind === 'notices'}
      onClose={() => editor.setMode(SELECT_MODE)}
      title={t('prepare.notices.sheetTitle')}
    >
      {listDocumentNotices(editor.content).map((notice) => (
        <ListRow
          key={notice}
          icon={NOTICE_ICONS[notice]}
          tone={notice === 'calculations' ? 'warning' : 'primary'}
          title={t(`prepare.notices.${notice}.title`)}
          subtitle={t(`prepare.notices.${notice}.description`)}
        />
      ))}
    </Sheet>
  );
}
