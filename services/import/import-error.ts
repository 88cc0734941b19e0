import { CodedError } from '@/core/coded-error';
import type { ImportErrorCode } from '@/types/import-error.type';

export class ImportError extends CodedError<ImportErrorCode> {}
