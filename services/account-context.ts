import type { Stores } from '@/store/create-stores';
import type { KeyedMutex } from '@/store/keyed-mutex';
import type { User } from '@/types/user.type';

import type { AppContext } from './app-context';

/** The dependencies of use cases that run for a signed-in account. */
export interface AccountContext extends AppContext {
  stores: Stores;
  /** Serializes writes to a package, by package id. */
  packageMutex: KeyedMutex;
  getUser: () => User;
}
