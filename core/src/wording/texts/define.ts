/** A wording, with `%{name}` where a value goes. With two forms, the `count` value chooses between them. */
type Phrase = string | { one: string; other: string };

interface Texts {
  [key: string]: string | Texts;
}

type SameKeys<Source> = {
  [Key in keyof Source]: Source[Key] extends Phrase ? string : SameKeys<Source[Key]>;
};

export type KeysOf<Source> = {
  [Key in keyof Source & string]: Source[Key] extends Phrase ? Key : `${Key}.${KeysOf<Source[Key]>}`;
}[keyof Source & string];

export interface Area<English> {
  en: English;
  zh: SameKeys<English>;
}

/** One area's wording. A key that either language lacks does not compile. */
export function defineTexts<English extends Texts>(area: {
  en: English;
  zh: NoInfer<SameKeys<English>>;
}): Area<English> {
  return area;
}
