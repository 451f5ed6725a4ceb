// Sample chats, in Iraqi Arabic, Sorani and English.
import { directChatId } from '@domain/chats/conversation';
import { MINUTE_MS } from '@domain/time';
import type { Server } from '@functions/platform/server';
import { act, must, writeHistory, writeReadMark } from './builders';
import type { SampleIds, SampleName } from './people';

interface SampleChat {
  between: [starter: SampleName, other: SampleName];
  /** The other person has not added the starter. */
  isFromStranger?: true;
  lines: [sender: SampleName, minutesAgo: number, text: string][];
}

const CHATS: SampleChat[] = [
  {
    between: ['ali', 'zainab'],
    lines: [
      ['ali', 1530, 'هلو زينب، شلونچ؟ شلون الأهل؟'],
      ['zainab', 1528, 'هلا علي، الحمد لله كلنا زينين 🌹'],
      ['ali', 1526, 'أبو المولدة مر اليوم، يريد اشتراك هالشهر'],
      ['zainab', 1525, 'شگد صار الأمبير؟'],
      ['ali', 1524, '١٢ ألف، يعني حصتچ ٣٠ ألف'],
      ['zainab', 1520, 'تمام، باچر أحولها إلك'],
      ['ali', 1519, '😊'],
      ['ali', 14, 'وصلت الفلوس، عاشت إيدچ'],
      ['ali', 13, 'الجمعة نروح لشارع المتنبي؟ ونشرب چاي بالشابندر ☕'],
    ],
  },
  {
    between: ['rojan', 'zainab'],
    lines: [
      ['rojan', 300, 'سڵاو زەینەب، چۆنیت؟ کەی دێیت بۆ هەولێر؟'],
      ['zainab', 290, 'سڵاو گیان! پێنجشەممە دەگەم'],
      ['rojan', 288, 'زۆر باشە، پێکەوە دەچین بۆ قەڵا و بازاڕی قەیسەری'],
      ['zainab', 285, 'و دۆڵمەکەی دایکت لەبیر مەکە 😄'],
    ],
  },
  {
    between: ['sara', 'zainab'],
    lines: [
      ['sara', 4400, 'Landed in Baghdad! The airport road is so green now.'],
      ['zainab', 4390, 'نورتي بغداد! Welcome home'],
      ['sara', 4380, 'The workshop plan is at https://example.com/plan if you want a look.'],
      ['zainab', 4300, 'Looks good. See you there at 10.'],
    ],
  },
  {
    between: ['agent', 'zainab'],
    isFromStranger: true,
    lines: [['agent', 95, 'مرحباً، نسيتِ مظلتك في المكتب. نحن موجودون حتى الثامنة مساءً.']],
  },
  {
    between: ['sara', 'rojan'],
    lines: [
      ['sara', 700, 'Is it snowing on Korek yet?'],
      ['rojan', 640, 'بەڵێ! Bring a warm coat ❄️'],
    ],
  },
];

export async function seedChats(server: Server, ids: SampleIds): Promise<void> {
  for (const { between, isFromStranger, lines } of CHATS) {
    const [starterId, otherId] = [ids[between[0]], ids[between[1]]];
    must(await act(server, starterId, 'chats.startDirect', { userId: otherId }));
    must(await act(server, starterId, 'people.setContact', { userId: otherId, isContact: true }));
    if (!isFromStranger) {
      must(await act(server, otherId, 'people.setContact', { userId: starterId, isContact: true }));
    }

    const chatId = directChatId(starterId, otherId);
    const messages = lines.map(([sender, minutesAgo, text]) => ({
      senderId: ids[sender],
      text,
      at: server.now() - minutesAgo * MINUTE_MS,
    }));
    await writeHistory(server, chatId, messages);
    // Each has read as far as their own last message.
    for (const userId of [starterId, otherId]) {
      const last = messages.findLast(({ senderId }) => senderId === userId);
      if (last) await writeReadMark(server, chatId, userId, last.at);
    }
  }
}
