// Judges the list of files in a release bundle, given as paths from the project's root.
export function checkReleaseSources(bundle: string, sources: string[]): void {
  // If the paths took another form, nothing below would ever match.
  if (!sources.includes('domain/api.ts')) throw new Error(`Cannot read the sources of ${bundle}`);
  const intruders = sources.filter((source) => /^(dev|test)\//.test(source));
  if (intruders.length > 0) throw new Error(`The ${bundle} release holds ${intruders.join(', ')}`);
}
