import { de } from './locales/de.js';
import { en } from './locales/en.js';
import { fi } from './locales/fi.js';
import { ru } from './locales/ru.js';
import { uk } from './locales/uk.js';

export const TRANSLATIONS = { de, en, fi, ru, uk };
