export type OwnerAuthentication =
  'authenticated' | 'cancelled' | 'noScreenLock';

/** Holds the passcode's salt and hash as one secret. */
export interface Keychain {
  /** Resolves with null when there is no entry; rejects on any other failure. */
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  removeSecret(): Promise<void>;
  /** Prompts for the device's screen lock. Rejects when the prompt cannot be shown. */
  authenticateOwner(promptTitle: string): Promise<OwnerAuthentication>;
}
