import { paths } from '@domain/paths';
import { CHAT, messageData } from '../support/chatData';
import { mayWrite } from '../support/rules';

const image = { kind: 'image', mediaKey: 'owner_1.jpg', text: '', width: 4, height: 3 };
const video = { ...image, kind: 'video', mediaKey: 'owner_1.mp4', durationMs: 900, sizeBytes: 5 };
const voice = {
  kind: 'voice',
  mediaKey: 'owner_1.m4a',
  durationMs: 300_000,
  waveform: 'f'.repeat(40),
};
const document = { kind: 'document', mediaKey: 'owner_1.bin', name: 'عقد.pdf', sizeBytes: 5 };
const location = { kind: 'location', lat: 33.3, lng: 44 };

async function allowedAmong(contents) {
  const allowed = [];
  for (const [name, content] of Object.entries(contents)) {
    const message = messageData({ content });
    if (await mayWrite('owner', paths.message(CHAT, message.id), message)) allowed.push(name);
  }
  return allowed;
}

test('a message may hold each kind of file, or a place', async () => {
  const contents = { image, video, voice, document, location };
  expect(await allowedAmong(contents)).toEqual(Object.keys(contents));
});

test('a message may not hold another’s file, or a malformed one', async () => {
  expect(
    await allowedAmong({
      'another’s photo': { ...image, mediaKey: 'peer_1.jpg' },
      'another’s video': { ...video, mediaKey: 'peer_1.mp4' },
      'another’s voice': { ...voice, mediaKey: 'peer_1.m4a' },
      'another’s document': { ...document, mediaKey: 'peer_1.bin' },
      'a key that is a path': { ...image, mediaKey: 'owner_/../1.jpg' },
      'a document shown as a photo': { ...image, mediaKey: document.mediaKey },
      'a caption of 4,001': { ...image, text: 'س'.repeat(4001) },
      'a negative size': { ...image, width: -1 },
      'an extra field': { ...image, url: 'x' },
      'a voice past 5 minutes': { ...voice, durationMs: 300_001 },
      'too many bars': { ...voice, waveform: 'f'.repeat(41) },
      'a huge name': { ...document, name: 'a'.repeat(201) },
      'a place off the Earth': { ...location, lat: 91 },
      'a place that is no number': { ...location, lng: NaN },
    }),
  ).toEqual([]);
});

test('a card may point at something, but hold no copy of it', async () => {
  const card = { kind: 'card', subject: { kind: 'reel', id: 'r1' }, text: '' };
  const contents = {
    card,
    copy: { ...card, subject: { ...card.subject, caption: 'Forged' } },
    path: { ...card, subject: { kind: 'reel', id: 'r1/likes/owner' } },
    unknown: { ...card, subject: { kind: 'wallet', id: 'r1' } },
  };
  expect(await allowedAmong(contents)).toEqual(['card']);
});
