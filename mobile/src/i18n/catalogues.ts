import { ar } from './ar';
import { en } from './en';
import { es } from './es';
import { hi } from './hi';
import { vi } from './vi';
import { zhHans } from './zh-Hans';

export const CATALOGUES = { en, es, 'zh-Hans': zhHans, ar, hi, vi };
