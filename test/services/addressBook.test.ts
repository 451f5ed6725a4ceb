import { omit } from 'es-toolkit';
import { refuse, succeed } from '@domain/result';
import { must } from '../../dev/samples/builders';
import { startPhone } from '../support/headlessPhone';
import { newMember } from '../support/fixtures';

test('a large, untidy address book finds its one member, and a denial is passed on', async () => {
  const [member, friend] = await Promise.all([newMember(), newMember()]);
  const {
    device,
    member: { people },
  } = await startPhone(member);
  const others = Array.from({ length: 600 }, (_, index) => ({
    name: 'x',
    numbers: [`0750${1_000_000 + index}`, '*133#'],
  }));
  device.addressBook = succeed([
    ...others,
    { name: 'خالو', numbers: [`\u202a0${friend.phone.slice(4)}\u202c`, friend.phone] },
  ]);
  const { memberIds, others: toInvite } = must(await people.matchAddressBook());
  expect([memberIds, toInvite.length]).toEqual([[friend.id], 600]);

  // The saved name outlasts a change of their own, and goes with its entry.
  const shown = () => people.store.getState().people[friend.id];
  people.profiles.remember([{ ...omit(shown(), ['profileName']), displayName: 'Abu Ali' }]);
  expect(shown()).toMatchObject({ displayName: 'خالو', profileName: 'Abu Ali' });
  device.addressBook = succeed([]);
  must(await people.matchAddressBook());
  expect(shown().displayName).toBe('Abu Ali');

  device.addressBook = refuse('address-book-denied');
  expect((await people.matchAddressBook()).reason).toBe('address-book-denied');
});
