import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import type { DocumentPicker } from '@/types/adapters.type';

export const documentPicker: DocumentPicker = {
  async pickFiles({ allowsMultiple }) {
    const { assets } = await getDocumentAsync({
      multiple: allowsMultiple,
      // iOS soon deletes its own copy. Android's content URI stays readable, so no oversized file is copied.
      copyToCacheDirectory: Platform.OS === 'ios',
    });
    return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, size: size ?? null }));
  },
};
