// Photos, videos, voice, documents and places.
import { record } from '../../steps/media';
import { photoFile } from '../../steps/social';
import { NAMES, WORDS } from '../cast';
import { BACK, CLOSE, pick, row, scrollTo } from '../moves';
import { noItems, stubbed } from '../stubs';
import { css, heading, item, labelled, pictureIn, written, WHOLE_PHOTO } from '../signs';
import { dialog, inNewChat, inTab, passage, screen, sheet, state } from '../entry';

const fromAttach = { before: ['media.attach'] };
const closed = { back: [CLOSE] };
const photos = () => Promise.all(['marsh', 'tea', 'dusk'].map((name) => photoFile(name, 480, 640)));
const PAPER = {
  name: 'وصل المولدة 2027.txt',
  mimeType: 'text/plain',
  buffer: Buffer.from('Sample'),
};
const newestPhoto = (phone) => phone.row('message', WORDS.photo).getByRole('button');
const recordHandsFree = (phone) => record(phone, { until: /[1-9١-٩]/, slide: [0, -90] });

export const media = {
  member: [
    screen('Conversation', row('chat', WORDS.photo), pictureIn('message'), {
      name: 'pictures',
      error: item('message'),
      onward: [
        screen('MediaViewer', newestPhoto, WHOLE_PHOTO, {
          ...closed,
          error: 'refusals.unreachable',
        }),
        screen('SharedMedia', 'groups.sharedMedia', pictureIn('shared-tile'), {
          before: ['messages.menu'],
          offline: 'refusals.offline',
          onward: [
            screen('MediaViewer', 'media.video', css('video'), { ...closed, name: 'video' }),
          ],
        }),
        sheet('attach', 'media.attach', 'media.gallery', { isMain: true }),
        state(
          'send-files',
          ['media.attach', pick('media.gallery', photos)],
          labelled('media.caption'),
          {
            ...closed,
            route: 'SendFiles',
            onward: [
              state('crop', ['media.crop'], labelled('media.rotate'), { back: ['common.cancel'] }),
            ],
          },
        ),
        state(
          'send-document',
          ['media.attach', pick('media.document', () => PAPER)],
          written(PAPER.name),
          closed,
        ),
        screen('PlacePicker', 'media.location', labelled('media.map'), fromAttach),
        state('recording', [recordHandsFree], labelled('media.stopRecording'), {
          back: ['media.deleteRecording'],
        }),
      ],
    }),
    screen('Conversation', row('chat', NAMES.uncle), labelled('media.location'), {
      name: 'other-kinds',
      onward: [
        screen('Place', 'media.location', heading('media.location')),
        state('earlier-kinds', [scrollTo('engagement.cards.reel')], 'messages.forwarded'),
        stubbed('reel-gone', [noItems('reels.list'), 'engagement.cards.reel'], 'reels.goneHelp', {
          back: [BACK],
        }),
      ],
    }),
    inTab('account', [
      passage(['account.settings'], [BACK], [screen('Storage', 'storage.title', 'storage.onWifi')]),
    ]),
  ],
  newcomer: [
    inNewChat([
      passage(
        ['media.attach', 'media.location'],
        [BACK],
        [dialog('location-warning', 'media.sendLocation', 'privacy.locationHelp')],
      ),
    ]),
  ],
};
