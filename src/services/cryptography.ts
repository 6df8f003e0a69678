export interface Cryptography {
  /** Returns a random UUID. */
  createId(): string;
  /** Returns 16 secure random bytes as hex. */
  createSalt(): string;
  /** Returns 32 bytes of PBKDF2-HMAC-SHA-256 as hex; `secret` and `salt` are hashed as UTF-8. */
  deriveKey(secret: string, salt: string, iterations: number): Promise<string>;
}
