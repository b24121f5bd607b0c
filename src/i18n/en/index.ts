import { auth } from './auth';
import { common } from './common';
import { labels } from './labels';
import { navigation } from './navigation';
import { people } from './people';

export const en = {
  auth,
  common,
  labels,
  navigation,
  people,
};
