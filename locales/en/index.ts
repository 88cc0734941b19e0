import { common } from './common';
import { dates } from './dates';
import { errors } from './errors';
import { navigation } from './navigation';
import { validation } from './validation';

export const en = {
  common,
  dates,
  errors,
  navigation,
  validation,
};
