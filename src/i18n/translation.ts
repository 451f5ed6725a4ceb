// English is the source. A translation must have each of its keys, and may add plural forms.
type PluralForm = `${string}_${'zero' | 'two' | 'few' | 'many'}`;

export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
} & { [Form in PluralForm]?: string };

/** The refusals of every area, as one object. */
type RefusalsOf<Area> = (
  Area extends { refusals: infer Own } ? (refusals: Own) => void : never
) extends (refusals: infer All) => void
  ? All
  : never;

/** A refusal is worded beside its area, and looked up by its code alone. */
export function gatherStrings<Areas extends Record<string, object>>(
  areas: Areas,
): Areas & { refusals: RefusalsOf<Areas[keyof Areas]> } {
  const lists = Object.values(areas).map((area) => ('refusals' in area ? area.refusals : {}));
  return { ...areas, refusals: Object.assign({}, ...lists) };
}
