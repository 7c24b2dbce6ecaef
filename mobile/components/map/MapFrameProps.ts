export interface MapFrameProps {
  html: string;
  backendUrl: string;
  label: string;
  /** `reply` sends text into the page that spoke. */
  onMessage(text: unknown, reply: (text: string) => void): void;
  /** The system has ended the page's process. */
  onKilled(): void;
}
