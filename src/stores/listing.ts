// The part of a long list that the device has so far.
export interface Listing<Item> {
  /** Newest first. */
  entries: Item[];
  hasOlder: boolean;
}
