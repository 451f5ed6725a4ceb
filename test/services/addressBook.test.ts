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
  expect(must(await people.matchAddressBook())).toMatchObject([
    { savedAs: 'خالو', person: { id: friend.id } },
  ]);

  device.addressBook = refuse('address-book-denied');
  expect((await people.matchAddressBook()).reason).toBe('address-book-denied');
});
