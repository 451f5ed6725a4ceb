// Puts back what a released version stored, as if it had been saved a moment ago. Each sample was
// written by that version's own code, for sample members, and is never edited.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { mapValues } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { DAY_MS } from '@domain/time';
import { createMemoryDevice, createMemoryStorage } from '../memoryDevice';
import { newProject } from '../money';

export async function restoreRelease(number) {
  const json = readFileSync(path.join(__dirname, `${number}.json`), 'utf8');
  const { savedAt } = JSON.parse(json);
  const ageS = Math.floor((Date.now() - savedAt) / 1000) - 10;
  const isRecent = (at) => Math.abs(at - savedAt) < 60 * DAY_MS;
  const { ids, documents, rows, secrets } = JSON.parse(json, (_, value) => {
    if (!value?.$timestamp) return value;
    const [seconds, nanoseconds] = value.$timestamp;
    return new Timestamp(seconds + (isRecent(seconds * 1000) ? ageS : 0), nanoseconds);
  });

  const project = newProject();
  const batch = project.db.batch();
  for (const [at, fields] of Object.entries(documents)) batch.set(project.db.doc(at), fields);
  await batch.commit();

  const moved = mapValues(rows, (row) =>
    row.replace(/(?<=^|[:,[])\d{13}/g, (at) => (isRecent(at) ? Number(at) + ageS * 1000 : at)),
  );
  const device = createMemoryDevice(createMemoryStorage({ rows: moved }));
  for (const [key, value] of Object.entries(secrets)) device.secrets.set(key, value);
  return { ...ids, project, device, documents };
}
