// English is the source. A translation must have each of its keys, and may add plural forms.
type PluralForm = `${string}_${'zero' | 'two' | 'few' | 'many'}`;

export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
} & { [Form in PluralForm]?: string };
