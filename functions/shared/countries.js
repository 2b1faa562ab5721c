import { z } from 'zod';

export const COUNTRIES = ['RU', 'KZ', 'BY', 'AZ', 'AM', 'GE', 'UA', 'DE', 'FI'];

export const countrySchema = z.enum(COUNTRIES);
