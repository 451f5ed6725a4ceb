// Counts what Firestore would bill the server for. A delete counts as a write.
import { Firestore, Query, WriteBatch } from 'firebase-admin/firestore';
import { db } from './fixtures';

const ENTRIES_PER_READ = 1000;

export async function chargeOf(work) {
  const charge = { reads: 0, writes: 0 };
  const undo = [];

  function meter({ prototype }, method, note) {
    const original = prototype[method];
    prototype[method] = function (...args) {
      const outcome = original.apply(this, args);
      Promise.resolve(outcome).then(note, () => {});
      return outcome;
    };
    undo.push(() => (prototype[method] = original));
  }

  const read = (count) => (charge.reads += Math.max(1, Math.ceil(count)));
  meter(Query, 'get', ({ size }) => read(size));
  meter(db.collection('any').count().constructor, 'get', (found) =>
    read(found.data().count / ENTRIES_PER_READ),
  );
  // A single document's own methods come through these too.
  meter(Firestore, 'getAll', ({ length }) => read(length));
  for (const method of ['create', 'delete', 'set', 'update'])
    meter(WriteBatch, method, () => (charge.writes += 1));

  const outcome = await work().finally(() => undo.forEach((restore) => restore()));
  return { ...charge, outcome };
}
