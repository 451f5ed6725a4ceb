// Polls, in English.
export const polls = {
  poll: 'Poll',
  new: 'New poll',
  question: 'Question',
  option: 'Option {{number, grouped}}',
  allowSeveral: 'Allow several answers',
  chooseOne: 'Choose one',
  chooseSeveral: 'Choose one or more',
  seeVotes: 'See votes',
  votes: 'Votes',
  refusals: {
    'option-too-long': 'An option can have up to 60 characters.',
    'options-repeated': 'Two options are the same.',
    'options-too-few': 'Give at least two options.',
    'question-empty': 'Write the question.',
    'question-too-long': 'A question can have up to 200 characters.',
  },
};
