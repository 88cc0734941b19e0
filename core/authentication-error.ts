import { CodedError } from './coded-error';

export type AuthenticationErrorCode = 'secretExpired';

export class AuthenticationError extends CodedError<AuthenticationErrorCode> {}
