export interface System {
  /** Returns the user's BCP 47 language tags, most preferred first. */
  getLanguageTags(): string[];
  /** Returns the ISO 3166-1 alpha-2 code of the device's region. */
  getCountryCode(): string;
  setKeepAwake(isEnabled: boolean): void;
  vibrate(): void;
  /** Opens Sayso's page in the system settings. */
  openSettings(): Promise<void>;
}
