// The people of the screen catalog, and what the member has decided about each.
import { randomInt } from 'node:crypto';
import { chunk, memoize, range } from 'es-toolkit';
import { writeEdge } from '@functions/people/edges';
import { must } from '../../../../dev/samples/builders';
import { drawPicture } from '../../../../dev/samples/pictures';
import { uploadAs } from '../../../../dev/samples/uploadAs';
import { givePin, newMemberOf, PIN, yearsAgo } from '../../fixtures';
import { FAMILY_NAMES, FIRST_NAMES, NAMES } from '../cast';

const AT_ONCE = 12;
const PICTURES = ['tea', 'marsh', 'snow', 'palms', 'minaret', 'dusk'];

export const nth = (list, index) => list[index % list.length];

export const picture = memoize((name) => drawPicture(name, 720, 720));

export const nthPicture = (index) => picture(nth(PICTURES, index));

export const upload = async ({ id, project }, kind, bytes) =>
  must(await uploadAs(project, id, kind, await bytes));

/** Like `person.act`, but a refusal throws. */
export const does = async (person, ...action) => must(await person.act(...action));

/** Maps a list, or the numbers below a count, a few at a time. */
export async function each(items, make) {
  const made = [];
  for (const some of chunk(Array.isArray(items) ? items : range(items), AT_ONCE))
    made.push(...(await Promise.all(some.map((one, at) => make(one, made.length + at)))));
  return made;
}

async function newPerson(project, displayName, handle, more = {}) {
  const username = `${handle}_${randomInt(36 ** 5).toString(36)}`;
  return {
    project,
    ...(await newMemberOf(project, { displayName, username, pin: null, ...more })),
  };
}

function newPasserby(project, index) {
  const [name, handle] = nth(FIRST_NAMES, index);
  const family = nth(FAMILY_NAMES, index + 3 * Math.floor(index / FIRST_NAMES.length));
  return newPerson(project, `${name} ${family}`, handle);
}

async function portray(person, pictureName, bio) {
  const { displayName, username } = person;
  const { mediaKey: avatarKey } = await upload(person, 'image', picture(pictureName));
  await does(person, 'account.updateProfile', { displayName, username, avatarKey, bio });
}

async function acquaint(
  { project: { db }, member, ali, rojan, sara, uncle, crowd, outcasts },
  scale,
) {
  const batch = db.batch();
  const mark = (owner, other, marks) =>
    writeEdge(db, batch, { ownerId: owner.id, otherId: other.id, ...marks });
  for (const [index, other] of [ali, rojan, sara, uncle, ...crowd].entries()) {
    const known = { isContact: true, isFollowed: true, followedAt: new Date(Date.now() - index) };
    const isHidden = crowd.slice(0, 2 * scale).includes(other);
    mark(member, other, { ...known, isHidden, isCloseFriend: index % 3 === 0 });
    mark(other, member, known);
  }
  for (const other of outcasts) mark(member, other, { isBlocked: true });
  await batch.commit();
}

export async function seedPeople(project, scale) {
  const [named, passersby] = await Promise.all([
    each(Object.entries(NAMES), async ([role, name]) => [
      role,
      await newPerson(
        project,
        name,
        'sample',
        role === 'newcomer' ? { birthDate: yearsAgo(16) } : {},
      ),
    ]),
    each(14 * scale, (index) => newPasserby(project, index)),
  ]);
  const people = {
    project,
    ...Object.fromEntries(named),
    /** Contacts, who also follow the member. */
    crowd: passersby.slice(2 * scale),
    /** Blocked by the member, and suspended. */
    outcasts: passersby.slice(0, 2 * scale),
  };
  const { member, ali, rojan, sara, agent, moderator, crowd } = people;
  await Promise.all([
    acquaint(people, scale),
    each([member, ali, sara, agent, moderator, crowd.at(-1)], ({ id }) => givePin(project, id)),
    portray(member, 'palms', 'بغدادية. أحب الچاي والتصوير.'),
    portray(ali, 'marsh', 'من البصرة، وأسافر كل ما أگدر.'),
    portray(rojan, 'dusk', 'شاخەوان لە هەولێرەوە.'),
  ]);
  await does(sara, 'account.setTwoFactor', { pin: PIN, enabled: true });
  return people;
}
