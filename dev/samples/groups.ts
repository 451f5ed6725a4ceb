// A sample group and two sample channels. Zainab has yet to find the second channel.
import type { Poll } from '@domain/chats/poll';
import { groupIdOf, type GroupType } from '@domain/groups/group';
import { postMessage } from '@functions/chats/serverMessages';
import { commitOptimistically } from '@functions/platform/commit';
import type { Server } from '@functions/platform/server';
import { act, must, writeHistory } from './builders';
import type { SampleIds, SampleName } from './people';

interface SampleGroup {
  type: GroupType;
  title: string;
  description: string;
  people: [owner: SampleName, ...others: SampleName[]];
  lines: [sender: SampleName, text: string][];
  poll?: Poll;
}

const GROUPS: Record<string, SampleGroup> = {
  picnic: {
    type: 'group',
    title: 'سفرة شقلاوة (تجريبي)',
    description: 'ترتيبات سفرة الربيع: الموعد، الأكل والسيارات.',
    poll: {
      kind: 'poll',
      question: 'شنو نتغدى؟',
      options: ['كباب', 'دولمة', 'مسگوف'],
      allowsSeveral: true,
    },
    people: ['zainab', 'ali', 'rojan', 'sara'],
    lines: [
      ['zainab', 'نطلع الجمعة الصبح، منو وياي؟'],
      ['ali', 'آني أجيب المنقلة والفحم'],
      ['rojan', 'منیش دۆڵمە دەهێنم 😄'],
      ['sara', 'Count me in. I will bring the tea!'],
    ],
  },
  karrada: {
    type: 'channel',
    title: 'أخبار الكرادة (تجريبي)',
    description: 'أخبار المنطقة وفعالياتها.',
    people: ['agent', 'zainab', 'ali'],
    lines: [['agent', 'معرض الكتاب يفتح أبوابه يوم الخميس، والدخول مجاني.']],
  },
  erbil: {
    type: 'channel',
    title: 'هەولێر Erbil (نموونە)',
    description: 'کەشوهەوا و هەواڵی شار.',
    people: ['rojan', 'sara'],
    lines: [['rojan', 'ئەمڕۆ بەفر لە کۆڕەک باری ❄️']],
  },
};

export async function seedGroups(server: Server, ids: SampleIds): Promise<void> {
  for (const [name, { type, people, lines, poll, ...details }] of Object.entries(GROUPS)) {
    const groupId = groupIdOf(type, `sample-${name}`);
    const userIds = people.map((person) => ids[person]);
    must(await act(server, ids[people[0]], 'groups.create', { groupId, userIds, ...details }));
    for (const [sender, text] of lines) {
      await writeHistory(server, groupId, [{ senderId: ids[sender], text, at: server.now() }]);
    }
    if (!poll) continue;
    await commitOptimistically(server.db, async (writes) =>
      postMessage(
        server.db,
        writes,
        { id: groupId, timerSeconds: null },
        { senderId: ids[people[0]], content: poll },
      ),
    );
  }
}
