import { install } from 'react-native-quick-crypto';

// node-forge looks for `crypto.getRandomValues`, and silently seeds from `Math.random` without it.
install();
