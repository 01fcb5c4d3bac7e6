export type Language = 'ja' | 'en';

/** English plural forms, selected by the `count` parameter. Japanese has no plural. */
interface PluralForms {
  one: string;
  other: string;
}

/** The shape that a translation of the Japanese texts `Source` must have. */
export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string
    ? string | PluralForms
    : Translation<Source[Key]>;
};

/** The dot-separated path of every text in `Source`. */
export type TextPath<Source> = {
  [Key in keyof Source & (string | number)]: Source[Key] extends string
    ? `${Key}`
    : `${Key}.${TextPath<Source[Key]>}`;
}[keyof Source & (string | number)];
