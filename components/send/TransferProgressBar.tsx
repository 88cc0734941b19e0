import { ProgressBar } from '@/components/ui/ProgressBar';

/** Shows that a transfer has started before its first bytes are reported. */
const MIN_VISIBLE_PROGRESS = 0.04;

export function TransferProgressBar({ label, progress }: { label: string; progress: number }) {
  return <ProgressBar label={label} progress={Math.max(progress, MIN_VISIBLE_PROGRESS)} />;
}
