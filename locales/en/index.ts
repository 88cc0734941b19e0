import { account } from './account';
import { appearance } from './appearance';
import { auth } from './auth';
import { authenticate } from './authenticate';
import { batch } from './batch';
import { billing } from './billing';
import { cards } from './cards';
import { certificates } from './certificates';
import { common } from './common';
import { dates } from './dates';
import { download } from './download';
import { detail } from './detail';
import { errors } from './errors';
import { exportTexts } from './export';
import { fields } from './fields';
import { identities } from './identities';
import { importTexts } from './import';
import { inspector } from './inspector';
import { library } from './library';
import { navigation } from './navigation';
import { outbox } from './outbox';
import { photos } from './photos';
import { prepare } from './prepare';
import { send } from './send';
import { settings } from './settings';
import { sign } from './sign';
import { templates } from './templates';
import { trust } from './trust';
import { validation } from './validation';
import { viewer } from './viewer';

export const en = {
  account,
  appearance,
  auth,
  authenticate,
  batch,
  billing,
  cards,
  certificates,
  common,
  dates,
  download,
  detail,
  errors,
  export: exportTexts,
  fields,
  identities,
  import: importTexts,
  inspector,
  library,
  navigation,
  outbox,
  photos,
  prepare,
  send,
  settings,
  sign,
  templates,
  trust,
  validation,
  viewer,
};
