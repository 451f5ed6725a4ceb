// The feed, a post and the composer.
import { refuse } from '@domain/result';
import { photoFile } from '../../steps/social';
import { NAMES } from '../cast';
import { dialog, inTab, passage, pill, screen, sheet, state } from '../entry';
import { BACK, CLOSE, counted, DISCARD, pick, profileOf, row } from '../moves';
import { heading, item, labelled, PERSON, pictureIn, SERVED, WHOLE_PHOTO } from '../signs';
import { answer, stubbed } from '../stubs';

const ALBUM = pictureIn('album-photo');
const photos = () => Promise.all(['snow', 'dusk', 'tea'].map((name) => photoFile(name, 480, 480)));

const inOwnPost = [
  // It opens only once no second tap has come, so its time would be that wait.
  state('post-photos', [({ page }) => page.getByRole('slider')], WHOLE_PHOTO, {
    route: 'PostPhotos',
    back: [CLOSE],
  }),
  sheet('comments', counted('engagement.comments'), item('comment'), {
    onward: [dialog('delete-comment', 'engagement.deleteComment', 'engagement.deleteCommentHelp')],
  }),
  sheet('own-menu', 'posts.options', 'posts.editCaption', {
    onward: [dialog('delete', 'posts.remove.post.label', 'posts.remove.post.help')],
  }),
  screen('EditCaption', 'posts.editCaption', labelled('posts.caption'), {
    before: ['posts.options'],
  }),
];

export const posts = {
  member: [
    inTab('statuses', [
      pill('feed', ['statuses.tab', 'posts.tab'], ALBUM, {
        ...SERVED,
        isMain: true,
        empty: 'posts.empty.posts',
      }),
    ]),
    inTab('account', [
      screen('Post', row('post-tile'), ALBUM, { onward: inOwnPost }),
      screen('PostComposer', 'posts.new', 'posts.addPhotos', {
        onward: [sheet('tag-friends', 'posts.tagFriends', PERSON, { empty: 'people.emptyTitle' })],
      }),
      state('with-photos', ['posts.new', pick('posts.addPhotos', photos)], 'posts.orderHelp', {
        onward: [sheet('first-publish', 'posts.share', 'privacy.firstPublishHelp')],
        back: [BACK, DISCARD],
      }),
    ]),
    passage(
      [profileOf(NAMES.sara)],
      [BACK],
      [
        screen('Post', row('post-tile'), 'posts.accept', {
          name: 'invitation',
          onward: [
            sheet('menu', 'posts.options', heading('posts.options')),
            state('comments-empty', [counted('engagement.comments')], 'engagement.noComments', {
              back: [CLOSE],
            }),
          ],
        }),
        stubbed(
          'gone',
          [answer('posts.get', () => refuse('piece-gone')), row('post-tile')],
          'posts.goneHelp',
          { back: [BACK] },
        ),
      ],
    ),
  ],
};
