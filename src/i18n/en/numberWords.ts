// The words of an amount that is spelled out, in English.
export const numberWords = {
  ones: '|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|thirteen|fourteen|fifteen|sixteen|seventeen|eighteen|nineteen',
  tens: '||twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety',
  hundreds:
    '|one hundred|two hundred|three hundred|four hundred|five hundred|six hundred|seven hundred|eight hundred|nine hundred',
  thousand_one: 'one thousand',
  thousand_other: '{{words}} thousand',
  million_one: 'one million',
  million_other: '{{words}} million',
  dinars: '{{words}} dinars',
};
