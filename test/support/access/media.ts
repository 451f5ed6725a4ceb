// Access to files.
import { randomUUID } from 'node:crypto';
import { directChatId } from '@domain/chats/conversation';
import { must } from '../../../dev/samples/builders';
import { sendAs, uploadAs } from '../../../dev/samples/uploadAs';
import { server } from '../fixtures';
import { OWNER_READS, ownerOnly, SERVER_ONLY } from './rows';

const uploadOf = async ({ id }) =>
  must(await uploadAs(server, id, 'document', Buffer.from('list')));

const OWNERS_UPLOAD = {
  ...ownerOnly('not-allowed'),
  given: ({ owner }) => uploadOf(owner),
  input: ({ mediaKey }) => ({ key: mediaKey }),
};

/** A friend gets it from the owner. A stranger has only learnt the key of one sent to a friend. */
async function sentFile({ owner, me, friends }) {
  const file = await uploadOf(owner);
  const reader = me.isFriend ? me : friends[0];
  await sendAs(server, [owner.id, reader.id], { ...file, kind: 'document', name: 'list.txt' });
  return file.mediaKey;
}

export const actions = {
  finishUpload: OWNERS_UPLOAD,
  'media.attach': {
    input: async (scene) => ({
      key: await sentFile(scene),
      conversationId: directChatId(scene.me.id, 'another'),
      messageId: randomUUID(),
    }),
    stranger: 'media-gone',
    blocked: 'media-gone',
  },
  'media.discard': { ...OWNERS_UPLOAD, suspended: 'not-allowed' },
  'media.getDownloadUrls': {
    input: async (scene) => ({ keys: [await sentFile(scene)] }),
    isEmpty: (urls) => Object.keys(urls).length === 0,
    stranger: 'empty',
    blocked: 'empty',
    suspended: 'ok',
  },
  'media.resumeUpload': OWNERS_UPLOAD,
  'media.startUpload': { input: () => ({ kind: 'image', sizeBytes: 10 }) },
};

export const documents = {
  encoding: [['owner', { kind: 'reel', id: 'r1' }], OWNER_READS],
  upload: [['owner_1.jpg'], SERVER_ONLY],
};
