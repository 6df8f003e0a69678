import type {
  Keychain,
  OwnerAuthentication,
} from '../../src/services/keychain';

export class FakeKeychain implements Keychain {
  secret: string | null = null;
  shouldFail = false;
  ownerAuthentication: OwnerAuthentication = 'authenticated';

  private checkAvailability() {
    if (this.shouldFail) {
      throw new Error('Injected keychain failure');
    }
  }

  async readSecret() {
    this.checkAvailability();
    return this.secret;
  }

  async writeSecret(secret: string) {
    this.checkAvailability();
    this.secret = secret;
  }

  async removeSecret() {
    this.checkAvailability();
    this.secret = null;
  }

  async authenticateOwner() {
    this.checkAvailability();
    return this.ownerAuthentication;
  }
}
