import { account } from './account';
import { auth } from './auth';
import { calls } from './calls';
import { chats } from './chats';
import { common } from './common';
import { contacts } from './contacts';
import { conversation } from './conversation';
import { devices } from './devices';
import { errors } from './errors';
import { files } from './files';
import { groups } from './groups';
import { languages } from './languages';
import { me } from './me';
import { messages } from './messages';
import { moments } from './moments';
import { notifications } from './notifications';
import { photos } from './photos';
import { search } from './search';
import { time } from './time';
import { translation } from './translation';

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
