export interface LinkOpener {
  /** Opens an HTTPS `url` in the in-app browser. Rejects for any other scheme. */
  openWebPage(url: string): Promise<void>;
  /** Rejects when the phone has no mail app. */
  composeEmail(address: string): Promise<void>;
  openAppSettings(): Promise<void>;
}
