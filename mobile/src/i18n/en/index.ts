import { auth } from './auth';
import { chats } from './chats';
import { common } from './common';
import { contacts } from './contacts';
import { conversation } from './conversation';
import { errors } from './errors';
import { languages } from './languages';
import { me } from './me';
import { time } from './time';

export const en = { auth, chats, common, contacts, conversation, errors, languages, me, time };
