import { CodedError } from './coded-error';

export type StorageErrorCode = 'storageFull' | 'fileUnreadable' | 'recordUnreadable' | 'recordNotFound';

export class StorageError extends CodedError<StorageErrorCode> {}
