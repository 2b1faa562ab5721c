// Real camera lists and drives may not be redistributed, so they live beside the repository, not in it.
import { existsSync } from 'node:fs';
import { join } from 'node:path';

export const REAL_DATA = join(import.meta.dirname, '../../shared/data');

export const NEEDS_REAL_DATA = {
    skip: !existsSync(REAL_DATA) && 'the real data in ../shared/data is absent',
};
