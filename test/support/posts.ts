// Posts for tests, and what someone finds in a list of them.
import { must } from '../../dev/samples/builders';
import { drawPicture } from '../../dev/samples/pictures';
import { postAs } from '../../dev/samples/posts';
import { server } from './fixtures';

/** Resolves to what was published, with its `postId` and `mediaKeys`. */
export const newPost = async (author, { tagged = [], coAuthor, ...fields } = {}) =>
  postAs(server, author.id, [await drawPicture('tea', 60, 60)], {
    taggedUserIds: tagged.map(({ id }) => id),
    coAuthorId: coAuthor?.id ?? null,
    ...fields,
  });

export async function postIdsIn(viewer, kind, owner) {
  const list = { kind, ...(owner && { userId: owner.id }) };
  return must(await viewer.act('posts.list', { list, after: null })).items.map(({ id }) => id);
}
