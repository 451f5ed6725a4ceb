// A family's group, on phones in Arabic, English and Sorani.
import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { paths } from '@domain/paths';
import { MINUTE_MS } from '@domain/time';
import { drawPicture } from '../../dev/samples/pictures';
import { test } from '../support/browser';
import { control, row, tab } from '../support/catalog/moves';
import { db, newChat, server } from '../support/fixtures';
import { newGroup, newGroups, post } from '../support/groups';
import { looksOf, taggedPhoto } from '../support/mediaFiles';
import { expectState, messageOn, say } from '../support/steps/chats';
import {
  ARABIC,
  fill,
  holdChat,
  holdMessage,
  mark,
  sees,
  SMALL,
  SORANI,
  tap,
} from '../support/steps/everyday';
import { checkbox } from '../support/steps/groups';
import { attach, expectDrawn, saved } from '../support/steps/media';

const family = (newPerson) =>
  Promise.all([
    newPerson({ displayName: 'أم سارة' }, ARABIC),
    newPerson({ displayName: 'Sara' }, SMALL),
    newPerson({ displayName: 'شیلان' }, SORANI),
  ]);

async function drag({ page }, [fromX, fromY], [toX, toY]) {
  await page.mouse.move(fromX, fromY);
  await page.mouse.down();
  await page.mouse.move(toX, toY, { steps: 6 });
  await page.mouse.up();
}

test('a group has a description, mentions, a poll and admins, and a channel is read first @everyday', async ({
  newPerson,
}) => {
  const everyone = await family(newPerson);
  const [mother, daughter, sister] = everyone;
  await newGroups(
    server,
    everyone.map(({ member }) => member),
    1,
  );
  const info = control('people.moreAbout', { name: 'Group 1' });
  await holdChat(sister, 'Group 1', 'messages.mute', 'messages.muteFor.always');
  for (const phone of [mother, daughter]) await phone.row('chat', 'Group 1').click();

  await say(daughter, 'Win a free car!');
  await fill(mother, 'chats.message', 'تعالي @شيل');
  await mother.row('mention', 'شیلان').click();
  await tap(mother, 'chats.send');
  await expect(mark(sister.row('chat', 'Group 1'), sister, 'chats.mentioned')).toBeVisible();
  await sister.seesToast('تعالي');
  await expect(sister.row('message', 'تعالي')).toContainText('@شیلان');
  await holdMessage(mother, 'Win a free car!', 'common.delete', 'messages.deleteForAll');
  await sees(daughter, 'messages.deletedByAdmin');

  await tap(mother, 'media.attach', 'polls.poll');
  await fill(mother, 'polls.question', 'شنو نتغدى؟');
  await tap(mother, 'chats.send');
  await sees(mother, 'refusals.options-too-few');
  for (const [index, option] of ['دولمة', 'كباب', 'مسگوف'].entries())
    await fill(mother, 'polls.option', option, { number: index + 1 });
  await tap(mother, 'chats.send');
  for (const option of ['كباب', 'دولمة']) await checkbox(daughter, option).click();
  await checkbox(sister, 'دولمة').click();
  await expect(checkbox(daughter, 'دولمة 2')).toBeChecked();
  await expect(checkbox(mother, 'دولمة ٢')).not.toBeChecked();
  await expect(checkbox(mother, 'كباب ٠')).toBeVisible();
  await expectState(mother, 'شنو نتغدى؟', 'read');
  await holdMessage(mother, 'شنو نتغدى؟', 'messages.more', 'messages.whoRead');
  await expect(mother.row('person', '')).toHaveCount(2);
  await mother.doesNotSee(mother.t('messages.deliveredTo'));

  await tap(mother, 'common.close', info, 'groups.edit');
  await fill(mother, 'groups.description', 'غداء الجمعة ببيت جدو');
  await tap(mother, 'common.save', 'groups.onlyAdminsWrite');
  await sees(sister, 'groups.onlyAdminsWriteHere');
  await expect(sister.field(sister.t('chats.message'))).toBeHidden();
  await tap(daughter, info);
  await daughter.sees('غداء الجمعة ببيت جدو');

  // Larger than any other test's, and than any earlier run's.
  const title = `وصفات ${randomUUID().slice(0, 6)}`;
  const channelId = await newGroup(mother.member, [], { type: 'channel', title });
  await db
    .doc(paths.conversation(channelId))
    .update({ memberCount: Math.floor(Date.now() / MINUTE_MS) });
  await post(channelId, mother.member, 'كليجة بالتمر');
  await tap(daughter, 'common.back', 'common.back', 'chats.new', 'groups.find');
  await daughter.row('suggested-channel', title).click();
  await expect(messageOn(daughter, 'كليجة بالتمر')).toBeVisible();
  await daughter.tap('Subscribe');
  await daughter.sees('Only admins post here.');
});

test('eight photos are one album, which is cropped, swiped, saved, held back on mobile data and cleared @everyday', async ({
  newPerson,
}) => {
  const everyone = await family(newPerson);
  const [mother, daughter, sister] = everyone;
  await Promise.all([
    newGroups(
      server,
      everyone.map(({ member }) => member),
      1,
    ),
    newChat(mother.member, daughter.member),
    newChat(mother.member, sister.member),
  ]);
  await sister.page.evaluate(() => {
    Object.defineProperty(navigator.connection, 'type', { value: 'cellular' });
    navigator.connection.dispatchEvent(new Event('change'));
  });
  await sister.openSettings();
  await tap(
    sister,
    'storage.title',
    'storage.kinds.image',
    'common.back',
    'common.back',
    tab('chats'),
  );
  for (const phone of everyone) await phone.row('chat', 'Group 1').click();

  const others = ['marsh', 'tea', 'dusk', 'snow'].map((name) => drawPicture(name, 240, 240));
  const buffers = await Promise.all([taggedPhoto(), ...others, ...others.slice(1)]);
  await attach(
    mother,
    'gallery',
    buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
  await fill(mother, 'media.caption', 'من السفرة');
  // Upright it is red above blue. Turned, its left half is the blue one.
  await tap(mother, 'media.crop', 'media.rotate');
  const corner = mother.page.getByTestId('crop-right-bottom');
  await corner.hover();
  const { x, y } = await corner.boundingBox();
  await drag(mother, [x + 22, y + 22], [150, y + 22]);
  await tap(mother, 'common.done');
  await expect(mother.field(mother.t('media.caption'))).toHaveValue('من السفرة');
  await tap(mother, 'chats.send');

  const tiles = daughter.row('album', 'من السفرة').getByRole('button', { name: 'Photo' });
  await expect(tiles).toHaveCount(8);
  await expect(daughter.row('message', '')).toHaveCount(1);
  await tiles.nth(1).click();
  await expect(daughter.button('Save')).toBeVisible();
  await drag(daughter, [60, 320], [300, 320]);
  await expect(daughter.button('Previous')).toBeDisabled();
  const { width, ...looks } = await looksOf((await saved(daughter, 'Save')).bytes);
  expect([looks, width < 160]).toEqual([{ height: 240, top: 'blue' }, true]);
  await daughter.seesToast('Saved to your gallery');

  const covers = sister.button(sister.t('storage.tapToDownload'));
  await expect(covers).toHaveCount(8);
  await covers.last().click();
  await expectDrawn(sister.row('album', ''));
  await expect(covers).toHaveCount(7);

  await tap(daughter, 'common.close', 'common.back');
  await daughter.openSettings();
  await tap(daughter, 'storage.title');
  await expect(daughter.row('chat-size', 'Group 1')).toContainText(/\d+ KB/);
  await tap(daughter, 'common.clear');
  await daughter.page.getByRole('dialog').getByRole('button', { name: 'Clear' }).click();
  await sees(daughter, 'storage.empty');
  await tap(daughter, 'common.back', 'common.back', tab('chats'), row('chat', 'Group 1'));
  await expectDrawn(tiles.last());
});
