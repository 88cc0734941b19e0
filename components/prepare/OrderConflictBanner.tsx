import { useMemo } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { PrepareEditor } from '@/hooks/prepare/use-prepare-editor';
import { useProblemAdvice } from '@/hooks/prepare/use-problem-advice';
import { findOrderConflict } from '@/services/prepare/layout-problems';

/** Appears as soon as the signing order contradicts the form's `/Lock` lists. */
export function OrderConflictBanner({ editor }: { editor: PrepareEditor }) {
  const getAdvice = useProblemAdvice(editor);
  const conflict = useMemo(() => findOrderConflict(editor.layout), [editor.layout]);
  return conflict && <Banner tone="warning" {...getAdvice(conflict)} />;
}
