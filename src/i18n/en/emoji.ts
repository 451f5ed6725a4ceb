// The emoji picker, in English.
export const emoji = {
  title: 'Emoji',
  keyboard: 'Keyboard',
  another: 'Another reaction',
  groups: {
    people: 'Smileys and people',
    nature: 'Animals and nature',
    food: 'Food and drink',
    places: 'Travel and places',
    activities: 'Activities',
    objects: 'Objects',
    symbols: 'Symbols',
    flags: 'Flags',
  },
};
