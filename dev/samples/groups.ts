// A sample group and two sample channels. Zainab has yet to find the second channel.
import { groupIdOf, type GroupType } from '@domain/groups/group';
import type { Server } from '@functions/platform/server';
import { act, must, writeHistory } from './builders';
import type { SampleIds, SampleName } from './people';

interface SampleGroup {
  type: GroupType;
  title: string;
  people: [owner: SampleName, ...others: SampleName[]];
  lines: [sender: SampleName, text: string][];
}

const GROUPS: Record<string, SampleGroup> = {
  picnic: {
    type: 'group',
    title: 'سفرة شقلاوة (تجريبي)',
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
    people: ['agent', 'zainab', 'ali'],
    lines: [['agent', 'معرض الكتاب يفتح أبوابه يوم الخميس، والدخول مجاني.']],
  },
  erbil: {
    type: 'channel',
    title: 'هەولێر Erbil (نموونە)',
    people: ['rojan', 'sara'],
    lines: [['rojan', 'ئەمڕۆ بەفر لە کۆڕەک باری ❄️']],
  },
};

export async function seedGroups(server: Server, ids: SampleIds): Promise<void> {
  for (const [name, { type, title, people, lines }] of Object.entries(GROUPS)) {
    const groupId = groupIdOf(type, `sample-${name}`);
    const userIds = people.map((person) => ids[person]);
    must(await act(server, ids[people[0]], 'groups.create', { groupId, title, userIds }));
    for (const [sender, text] of lines) {
      await writeHistory(server, groupId, [{ senderId: ids[sender], text, at: server.now() }]);
    }
  }
}
