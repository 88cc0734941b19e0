import type { Haptics } from '@/types/adapters.type';

export interface FakeHaptics extends Haptics {
  readonly playedKinds: Parameters<Haptics['playFeedback']>[0][];
}

export function createFakeHaptics(): FakeHaptics {
  const playedKinds: FakeHaptics['playedKinds'] = [];
  return { playedKinds, playFeedback: (kind) => void playedKinds.push(kind) };
}
