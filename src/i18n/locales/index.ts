import type { Language } from '../../model/settings';
import type { CatalogueWithoutSingular } from '../catalogue';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { hi } from './hi';
import { ja } from './ja';
import { ko } from './ko';
import { zh } from './zh';

export const CATALOGUES: Record<Language, CatalogueWithoutSingular> = {
  en,
  de,
  es,
  fr,
  zh,
  ja,
  ko,
  hi,
};
