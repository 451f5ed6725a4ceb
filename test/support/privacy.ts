// Private accounts and their followers, on the server side of a test.
import { must } from '../../dev/samples/builders';

export const setPrivate = async (member, isPrivate = true) =>
  must(await member.act('people.setPrivate', { isPrivate }));

export const follow = async (fan, { id: userId }) =>
  must(await fan.act('people.setFollowed', { userId, isFollowed: true }));

export const block = async (member, { id: userId }) =>
  must(await member.act('people.setBlocked', { userId, isBlocked: true }));

export async function admit(owner, fan) {
  await follow(fan, owner);
  must(await owner.act('people.acceptFollower', { userId: fan.id }));
}
