import { limitAsync, range } from 'es-toolkit';
import { paths } from '@domain/paths';
import { voteRollUp } from '@functions/chats/messageRollUps';
import { rollUp } from '@functions/platform/rollUp';
import { postPoll, writeVote } from '../support/groups';
import { emptyProject, newProject } from '../support/money';

test('100 votes at once count exactly, and so do 100 changes of mind', async () => {
  const project = newProject();
  const poll = project.db.doc(paths.message('group-1', 'poll'));
  const voters = range(100).map((index) => ({ id: `voter-${index}` }));
  await postPoll('group-1', voters[0], { id: 'poll', options: ['a', 'b', 'c'] }, project);

  // The emulator's locks time out when too many large commits meet.
  const trigger = limitAsync((vote) => rollUp(voteRollUp, vote), 4);
  // A trigger may fire twice.
  async function voteAll(positionsOf) {
    const voting = voters.map(async (voter, index) => {
      await writeVote('group-1', 'poll', voter, positionsOf(index), project);
      const vote = poll.collection('votes').doc(voter.id);
      await Promise.all(range(index % 10 ? 1 : 2).map(() => trigger(vote)));
    });
    await Promise.all(voting);
    return (await poll.get()).get('votes');
  }
  expect(await voteAll((index) => [index % 3])).toEqual([34, 33, 33]);
  expect(await voteAll((index) => (index < 30 ? [] : [1, 2]))).toEqual([0, 70, 70]);
  await emptyProject(project);
});
