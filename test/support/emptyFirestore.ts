// Each of the emulator's queries scans every document that it has ever held, deleted ones too, and
// it runs the listeners' queries again at each commit. Only a reset makes it quick again.
export async function emptyFirestore(ports) {
  const reply = await fetch(`http://127.0.0.1:${ports.firestore}/reset`, { method: 'POST' });
  const answer = await reply.text();
  if (!reply.ok) throw new Error(`Firestore was not emptied: ${answer}`);
}
