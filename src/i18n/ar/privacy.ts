// Privacy, the blocked list and the app lock, in Arabic.
import type { privacy as source } from '../en/privacy';
import type { Translation } from '../translation';

export const privacy: Translation<typeof source> = {
  section: 'السلامة',
  title: 'الخصوصية',
  help: 'من يصل إليك ومن يراك',
  reachSection: 'الوصول إليك',
  seeSection: 'ما يظهر عنك',
  settings: {
    whoCanMessage: 'من يمكنه مراسلتي',
    whoCanCall: 'من يمكنه الاتصال بي',
    whoCanAddToGroups: 'من يمكنه إضافتي إلى المجموعات',
    whoCanComment: 'من يمكنه التعليق',
    whoCanTag: 'من يمكنه الإشارة إليّ',
    whoCanPay: 'من يمكنه إرسال المال والهدايا',
    whoCanFindByNumber: 'من يجدني برقم هاتفي',
  },
  audienceHelp: 'جهات اتصالك هم من أضفتهم. من حظرته مستثنى دائماً.',
  audiences: { everyone: 'الجميع', contacts: 'جهات اتصالي', nobody: 'لا أحد' },
  underAge: 'عمرك دون ١٨ سنة، لذا تبدأ هذه الإعدادات بجهات اتصالك فقط. لا تضف إلا من تعرفه.',
  blocked: 'المحظورون',
  blockedHelp: 'لا يمكنهم الوصول إليك أو رؤية حالاتك ومقاطعك ومنشوراتك، ولا نخبرهم بالحظر.',
  noneBlocked: 'لم تحظر أحداً',
  noneBlockedHelp: 'يمكنك حظر أي شخص من ملفه أو من المحادثة أو عند الإبلاغ.',
  unblockNamed: 'إلغاء حظر {{name}}',
  locationTitle: 'من سيرى هذا الموقع',
  locationHelp: 'الموقع قد يدلّ غيرك على مكانك. لا ترسله إلا لمن تعرفه وتثق به.',
  seenBy: {
    contact: '{{name}}، من جهات اتصالك.',
    stranger: '{{name}}، من خارج جهات اتصالك.',
    group: 'كل من في {{name}} ({{size}})، وكل من ينضم لاحقاً.',
    channel: 'أي شخص: {{name}} قناة عامة.',
  },
  appLock: 'قفل التطبيق',
  appLockHelp: 'اطلب البصمة أو الوجه بعد غياب دقيقة',
  locked: 'استكان مقفل',
  lockedHelp: 'استخدم بصمتك أو وجهك أو قفل الشاشة.',
  unlock: 'فتح القفل',
  unlockPrompt: 'أكّد هويتك',
};
