import { useStore } from 'zustand';

import { useAppContext } from '@/hooks/use-app-context';

export function useIntroduction() {
  const { introduction } = useAppContext().deviceStores;
  return {
    isCompleted: useStore(introduction.store, (record) => record.isCompleted),
    completeIntroduction: () => introduction.updateValue({ isCompleted: true }),
  };
}
