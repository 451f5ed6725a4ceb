// The emulator runs any query, but production refuses one that lacks its composite index.
import { readFileSync } from 'node:fs';
import { PROJECT_ID } from '../../dev/ports';

function describe({ collectionGroup, queryScope, fields }) {
  const columns = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
  return `${collectionGroup} (${queryScope}): ${columns.join(', ')}`;
}

export async function checkIndexes(ports, { isWholeSuite }) {
  const database = `projects/${PROJECT_ID}/databases/(default)`;
  const url = `http://127.0.0.1:${ports.firestore}/emulator/v1/projects/${PROJECT_ID}:indexUsage?database=${database}`;
  const { reports = [] } = await (await fetch(url)).json();
  if (isWholeSuite && reports.length === 0) throw new Error('The emulator reported no queries.');

  const { indexes, fieldOverrides } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));
  const singleField = fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes: kinds }) =>
    kinds.map(({ queryScope, ...kind }) => ({
      collectionGroup,
      queryScope,
      fields: [{ fieldPath, ...kind }],
    })),
  );
  const declared = [...indexes, ...singleField].map(describe);
  const missing = reports
    .map(({ index }) => describe({ ...index, collectionGroup: index.name.split('/').at(-3) }))
    .filter((needed) => !declared.includes(needed));
  if (missing.length > 0) throw new Error(`firestore.indexes.json lacks:\n${missing.join('\n')}`);
  console.log(`firestore.indexes.json has all ${reports.length} indexes that the queries needed.`);
}
