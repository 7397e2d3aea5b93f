/** What the player is asked before something is lost. */
export interface Question {
  title: string;
  message: string;
  /** The label of the button that goes ahead. */
  confirm: string;
  destructive?: boolean;
}
