// Gifts, requests, collections and Eidiyas.
import { TITLES, WORDS } from '../cast';
import { BACK, CLOSE, DISCARD, row, saying, scrollTo, type } from '../moves';
import { noDocuments, stubbed } from '../stubs';
import { css, heading, item, labelled, PERSON, PIN_FIELD, WHEN_ONLINE } from '../signs';
import { dialog, inTab, screen, sheet, state } from '../entry';

const AMOUNT = labelled('wallet.amount');
const CARD = item('money-card');
const fromAttach = { before: ['media.attach'] };
const chat = (name, title, onward) =>
  screen('Conversation', row('chat', title), CARD, { name, isMain: true, onward });

export const chatMoney = {
  member: [
    chat('request-card', WORDS.request, [
      sheet('pay-request', 'bills.pay', heading('wallet.confirm.transfer.check')),
      dialog('decline', 'bills.decline.label', 'bills.decline.help'),
      screen('Bill', saying(WORDS.request), item('share')),
      screen('Request', 'bills.request.tile', AMOUNT, fromAttach),
      stubbed(
        'no-gifts',
        [noDocuments('gifts'), 'media.attach', 'gifts.gift'],
        'gifts.emptyTitle',
        { back: [CLOSE] },
      ),
      sheet('gifts', 'gifts.gift', css('[role=button] img'), {
        ...fromAttach,
        isMain: true,
        offline: 'refusals.offline',
        onward: [
          state(
            'gift-pin',
            [({ page }) => page.locator('[aria-modal] button:has(img)').first()],
            PIN_FIELD,
          ),
        ],
      }),
      state('gift-and-payment', [scrollTo(row('money-card', 'Taxi'))], CARD),
    ]),
    chat('collection-card', TITLES.picnic, [
      screen('Bill', saying(WORDS.collection), item('share'), {
        name: 'collection',
        onward: [
          dialog('close-collection', 'bills.collection.close.label', 'bills.collection.close.help'),
        ],
      }),
      screen('Collect', 'bills.collection.tile', AMOUNT, {
        ...fromAttach,
        offline: WHEN_ONLINE,
        onward: [sheet('who-pays', 'bills.whoPays', PERSON)],
      }),
    ]),
    chat('eidiya-card', TITLES.family, [
      screen('NewEidiya', 'eidiya.name', labelled('eidiya.shareCount'), fromAttach),
      state(
        'eidiya-pin',
        ['media.attach', 'eidiya.name', type('bills.splits.each', '5000'), 'common.continue'],
        PIN_FIELD,
        { back: [CLOSE, BACK, DISCARD] },
      ),
      screen('Eidiya', saying(WORDS.greeting), 'eidiya.breakSeal', {
        isMain: true,
        onward: [state('eidiya-opened', ['eidiya.breakSeal'], labelled('eidiya.replay'))],
      }),
    ]),
    inTab('wallet', [screen('BillList', 'bills.list', item('bill'))]),
  ],
};
