import { account } from './account';
import { auth } from './auth';
import { devices } from './devices';
import { chats } from './chats';
import { common } from './common';
import { contacts } from './contacts';
import { conversation } from './conversation';
import { errors } from './errors';
import { languages } from './languages';
import { me } from './me';
import { search } from './search';
import { time } from './time';
import { translation } from './translation';
import { files } from './files';
import { calls } from './calls';
import { messages } from './messages';
import { moments } from './moments';
import { photos } from './photos';
import { groups } from './groups';
import { notifications } from './notifications';

export const en = {
  account,
  auth,
  devices,
  calls,
  chats,
  common,
  contacts,
  conversation,
  errors,
  files,
  groups,
  notifications,
  languages,
  search,
  translation,
  me,
  moments,
  photos,
  messages,
  time,
};
