import cryptoModule from 'node:crypto';

import { createCryptoProvider } from '@/core/pki/crypto-provider';

export const nodeCrypto = createCryptoProvider(cryptoModule);
