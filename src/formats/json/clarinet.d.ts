// @types/clarinet would add Node's globals to the phone code.
declare module 'clarinet' {
  export interface Parser {
    onerror(error: Error): void;
    /** `firstKey` is absent for an empty object. */
    onopenobject(firstKey?: string): void;
    onkey(key: string): void;
    oncloseobject(): void;
    onopenarray(): void;
    onclosearray(): void;
    onvalue(value: string | number | boolean | null): void;
    write(text: string): void;
    close(): void;
  }

  const clarinet: {
    /** The length of the longest string that a parser accepts. */
    MAX_BUFFER_LENGTH: number;
    parser(): Parser;
  };
  export default clarinet;
}
