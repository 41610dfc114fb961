import applications from './applications';
import auth from './auth';
import chat from './chat';
import common from './common';
import hiring from './hiring';
import jobs from './jobs';
import kit from './kit';
import places from './places';
import privacy from './privacy';
import resume from './resume';
import review from './review';
import search from './search';
import settings from './settings';
import talent from './talent';

export default {
  applications,
  auth,
  chat,
  common,
  hiring,
  jobs,
  kit,
  places,
  privacy,
  resume,
  review,
  search,
  settings,
  talent,
};
