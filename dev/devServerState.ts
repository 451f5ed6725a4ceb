// What the dev server tells the panel.
export interface SentCode {
  to: string;
  code: string;
}

export interface DevServerState {
  /** Newest first. */
  codes: SentCode[];
  /** The latest SMS or mail that held no code. */
  notice?: string;
  daysPassed: number;
}
