// The invented people, chats and words that the entries look for.

export const NAMES = {
  member: 'زينب الكعبي',
  ali: 'علي البصري',
  rojan: 'ڕۆژان ئەحمەد',
  sara: 'Sara Haddad',
  /** As long as a name can be. */
  uncle: 'عبد الرحمن محمد عبد الكريم الحسيني النجف',
  stranger: 'اربح معنا',
  agent: 'مكتب الروضتين',
  moderator: 'نور الهدى',
  newcomer: 'Yousif',
};

export const TITLES = {
  picnic: 'سفرة شقلاوة',
  family: 'بيت جدو',
  news: 'أخبار الكرادة',
  unjoined: 'Erbil Hikers',
};

export const WORDS = {
  cheated: 'دفعت العربون وما وصلني الموبايل',
  question: 'الجمعة نروح لشارع المتنبي؟',
  newest: 'ونشرب چاي بالشابندر ☕',
  number: '07300000000',
  poll: 'يا يوم نطلع؟',
  photo: 'کۆڕەک، ئەم بەیانییە',
  request: 'Book fair tickets',
  collection: 'أجرة الكوستر',
  greeting: 'أيامكم سعيدة',
  sound: 'عصرية حجاز',
  hashtag: '#بغداد',
  ownPost: 'استكان العصر',
  invitation: 'We climbed the Malwiya!',
  fraud: 'مبروك! ربحت مليون دينار. دزلي الرمز السري حتى أحوّلها إلك',
  complaint: 'يدزلي هذا كل يوم ويطلب رقمي السري',
  appeal: 'هذا اسم محلي، وما انتحلت أحد',
  spam: 'اشترك واربح سيارة',
};

export const FIRST_NAMES = [
  ['حيدر', 'haider'],
  ['شیلان', 'shilan'],
  ['Mariam', 'mariam'],
  ['مصطفى', 'mustafa'],
  ['ئاراس', 'aras'],
  ['Daniel', 'daniel'],
];

/** By turns Arabic, Sorani and English, as the first names are. */
export const FAMILY_NAMES = ['الجبوري', 'کەریم', 'Toma', 'التميمي', 'عوسمان', 'Aziz'];

export const REMARKS = [
  'هلو، شلونكم؟ شلون الأهل؟',
  'زۆر جوانە، دەستت خۆش',
  'Two sugars for me, please.',
  'عاشت إيدچ، لازم نروح بالربيع ونبقى يومين على الأقل',
  'سبەی دەتبینم 😄',
  'See you there at 10.',
];
