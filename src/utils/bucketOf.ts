// Spreads ids evenly. The cache's rows depend on the result, so changing it needs a migration.
export function bucketOf(id: string, buckets: number): number {
  let sum = 0;
  for (let index = 0; index < id.length; index += 1) sum += id.charCodeAt(index);
  return sum % buckets;
}
