// Overwrites the coordinates in a picture's tags in place, so that every other byte stays as sent.
const GPS_DIRECTORY_TAG = 0x8825;
const ENTRY_BYTES = 12;
// Far above any real picture's. They bound the work that a crafted one can cause.
const MAX_ENTRIES = 256;
const MAX_VALUE_BYTES = 1024;
const MAX_HEADERS = 1000;
const BYTES_OF_TYPE = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8];

const TIFF_HEADER = /II\*\0|MM\0\*/g;
const WRITTEN_OUT = [
  // XMP, as an attribute or an element.
  /(GPS(?:Dest)?(?:Latitude|Longt?itude|Altitude|Coordinates)(?:=["']|>))([^"'<]{1,80})/gi,
  // ISO 6709, in the clip inside a motion photo.
  /()([+-]\d\d\.\d{1,9}[+-]\d{2,3}\.\d[\d.+-]{0,20}\/)/g,
];

function blankGpsDirectory(tiff: Buffer): void {
  const isLittleEndian = tiff[0] === 0x49;
  // Four bytes of a picture can look like a header by chance, and then offsets point anywhere.
  const numberAt = (at: number, bytes: number): number => {
    if (at + bytes > tiff.length) return 0;
    return isLittleEndian ? tiff.readUIntLE(at, bytes) : tiff.readUIntBE(at, bytes);
  };
  const entriesAt = (directory: number): number[] =>
    Array.from(
      { length: Math.min(numberAt(directory, 2), MAX_ENTRIES) },
      (_, row) => directory + 2 + row * ENTRY_BYTES,
    );
  const blank = (at: number, bytes: number): unknown => tiff.subarray(at, at + bytes).fill(0);

  const pointer = entriesAt(numberAt(4, 4)).find(
    (entry) => numberAt(entry, 2) === GPS_DIRECTORY_TAG && numberAt(entry + 4, 4) === 1,
  );
  const directory = pointer && numberAt(pointer + 8, 4);
  if (!directory) return;
  const entries = entriesAt(directory);
  for (const entry of entries) {
    const valueBytes = (BYTES_OF_TYPE[numberAt(entry + 2, 2)] ?? 0) * numberAt(entry + 4, 4);
    if (valueBytes > 4) blank(numberAt(entry + 8, 4), Math.min(valueBytes, MAX_VALUE_BYTES));
  }
  blank(directory, 2 + entries.length * ENTRY_BYTES);
}

export function blankLocation(picture: Buffer): void {
  const text = picture.toString('latin1');
  let headers = 0;
  for (const { index } of text.matchAll(TIFF_HEADER)) {
    if (++headers > MAX_HEADERS) break;
    blankGpsDirectory(picture.subarray(index));
  }
  for (const pattern of WRITTEN_OUT) {
    for (const { index, 0: whole, 1: name = '' } of text.matchAll(pattern)) {
      picture.fill(' ', index + name.length, index + whole.length);
    }
  }
}
