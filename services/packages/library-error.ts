import { CodedError } from '@/core/coded-error';
import type { LibraryErrorCode } from '@/types/library-error.type';

export class LibraryError extends CodedError<LibraryErrorCode> {}
