import { auth } from './auth';
import { authenticate } from './authenticate';
import { cards } from './cards';
import { certificates } from './certificates';
import { common } from './common';
import { dates } from './dates';
import { errors } from './errors';
import { fields } from './fields';
import { identities } from './identities';
import { navigation } from './navigation';
import { prepare } from './prepare';
import { trust } from './trust';
import { validation } from './validation';
import { viewer } from './viewer';

export const en = {
  auth,
  authenticate,
  cards,
  certificates,
  common,
  dates,
  errors,
  fields,
  identities,
  navigation,
  prepare,
  trust,
  validation,
  viewer,
};
