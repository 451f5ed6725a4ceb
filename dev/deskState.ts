// What the desk tells the panel.
export interface SentCode {
  to: string;
  code: string;
}

export interface DeskState {
  /** Newest first. */
  codes: SentCode[];
  daysPassed: number;
}
