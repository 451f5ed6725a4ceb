// Cutting and mixing a reel, in English.
export const editor = {
  length: 'Length',
  start: 'Start',
  end: 'End',
  cover: 'Cover',
  overlay: 'Text and drawing',
  soundStart: 'The sound starts at',
  mix: 'Loudness',
  mixShares: 'Original {{original, grouped}}% · Sound {{sound, grouped}}%',
};
