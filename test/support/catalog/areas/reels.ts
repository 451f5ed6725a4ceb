// The pager, Explore, sounds and the composer.
import path from 'node:path';
import { RENDERED } from '../../../../dev/samples/reels/catalog';
import { WORDS } from '../cast';
import { dialog, inTab, passage, pill, screen, sheet, state, tabScreen } from '../entry';
import { BACK, counted, DISCARD, pick, row, saying, scrollTo, type } from '../moves';
import { css, item, PERSON, pictureIn, SERVED, UNREACHABLE, WHEN_ONLINE } from '../signs';
import { noItems, stubbed } from '../stubs';

const REEL = pictureIn('reel');
const GRID = pictureIn('reel-tile');
const clip = () => path.join(RENDERED, 'marshes-360p.mp4');

const overReel = [
  sheet('comments', counted('engagement.comments'), item('comment'), { isMain: true }),
  sheet('share', 'engagement.share', css('[role=checkbox]')),
  sheet('menu', 'reels.more', 'reels.hide'),
  screen('Sound', saying(WORDS.sound), GRID),
  screen('Hashtag', saying(WORDS.hashtag), GRID),
];

const inExplore = [
  pill('topic', ['reels.topics.all', 'reels.topics.art'], GRID),
  state('search', [type('reels.search', 'علي')], PERSON, { error: UNREACHABLE }),
  state('search-empty', [type('reels.search', 'zzzz')], 'reels.nothingFound'),
];

export const reels = {
  member: [
    tabScreen('Reels', 'reels', REEL, {
      error: 'reels.notLoaded',
      offline: 'reels.notLoaded',
      onward: [
        pill('following', ['reels.forYou', 'reels.following'], REEL, {
          isMain: true,
          empty: 'reels.popular',
          onward: overReel,
        }),
        stubbed('no-reels', [noItems('reels.list'), 'reels.forYou'], 'reels.emptyHelp', {
          back: ['reels.forYou'],
        }),
        screen('Explore', 'reels.explore', GRID, { ...SERVED, isMain: true, onward: inExplore }),
        screen('ReelComposer', 'reels.new', 'reels.addVideo', {
          onward: [
            sheet('sounds', 'reels.sound', css('[role=radio]', '·'), {
              offline: WHEN_ONLINE,
              onward: [state('no-sounds', [type('reels.searchSounds', 'zzzz')], 'reels.noSounds')],
            }),
          ],
        }),
        state('with-video', ['reels.new', pick('reels.fromGallery', clip)], 'reels.publish', {
          back: [BACK, DISCARD],
          onward: [
            state(
              'overlay',
              ['editor.overlay', type('statuses.typeHere', 'هلا بيكم'), 'common.done'],
              item('lettering'),
              { back: ['common.save'] },
            ),
            state('topics', [scrollTo('reels.topics.places')], 'reels.topicsLabel'),
          ],
        }),
      ],
    }),
    inTab('account', [
      screen('Insights', 'insights.title', 'insights.bestReels', SERVED),
      screen('Saved', 'engagement.saved', 'posts.emptyHelp.saved'),
      passage(
        ['profiles.sections.reels'],
        ['profiles.sections.posts'],
        [
          screen('Reel', row('reel-tile'), REEL, {
            onward: [
              dialog('delete', 'reels.delete', 'reels.deleteHelp', { before: ['reels.more'] }),
            ],
          }),
        ],
      ),
    ]),
  ],
};
