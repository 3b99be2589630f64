import type { en } from './locales/en';

/** English defines the keys, so a translation that lacks one fails the type check. */
export type Catalogue = typeof en;

type OmitSingular<Section> = {
  [Key in keyof Section as Exclude<Key, `${string}_one`>]: Section[Key] extends string
    ? string
    : OmitSingular<Section[Key]>;
};

/** For the languages that have one form for every count. */
export type CatalogueWithoutSingular = OmitSingular<Catalogue>;
