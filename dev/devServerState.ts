// What the dev server tells the panel.
export interface SentCode {
  to: string;
  code: string;
}

export interface DevServerState {
  /** Newest first. */
  codes: SentCode[];
  daysPassed: number;
}
