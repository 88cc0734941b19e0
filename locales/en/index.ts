import { auth } from './auth';
import { common } from './common';
import { dates } from './dates';
import { errors } from './errors';
import { fields } from './fields';
import { navigation } from './navigation';
import { validation } from './validation';
import { viewer } from './viewer';

export const en = {
  auth,
  common,
  dates,
  errors,
  fields,
  navigation,
  validation,
  viewer,
};
