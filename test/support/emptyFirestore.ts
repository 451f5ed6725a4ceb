async function ask(port, method, path) {
  const reply = await fetch(`http://127.0.0.1:${port}${path}`, { method });
  const answer = await reply.text();
  if (!reply.ok) throw new Error(`Firestore was not emptied: ${answer}`);
}

// Each of the emulator's queries scans every document that it has ever held, deleted ones too, and
// it runs the listeners' queries again at each commit. Only a reset makes it quick again.
// A reset also forgets the triggers. Turning them off and on registers them anew.
export async function emptyFirestore(ports) {
  await ask(ports.hub, 'PUT', '/functions/disableBackgroundTriggers');
  await ask(ports.firestore, 'POST', '/reset');
  await ask(ports.hub, 'PUT', '/functions/enableBackgroundTriggers');
}
