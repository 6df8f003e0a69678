/** Counts the writes to storage and files together and makes chosen ones fail. */
export class WriteFaults {
  writeCount = 0;
  private firstFailingIndex = Infinity;
  private lastFailingIndex = Infinity;

  /** Fails one write, after `successCount` more have succeeded. */
  failOnce(successCount = 0) {
    this.firstFailingIndex = this.writeCount + successCount;
    this.lastFailingIndex = this.firstFailingIndex;
  }

  /** Fails every write after `successCount` more, as a full disk or a killed process does. */
  failFrom(successCount = 0) {
    this.firstFailingIndex = this.writeCount + successCount;
    this.lastFailingIndex = Infinity;
  }

  clear() {
    this.firstFailingIndex = Infinity;
  }

  checkWrite(target: string) {
    const writeIndex = this.writeCount++;
    if (
      writeIndex >= this.firstFailingIndex &&
      writeIndex <= this.lastFailingIndex
    ) {
      throw new Error(`Injected write failure for "${target}"`);
    }
  }
}
