/** The part of saxen that we use. The package has no type declarations. */
declare module 'saxen' {
  export class Parser {
    on(
      event: 'openTag',
      listener: (
        name: string,
        getAttributes: () => Record<string, string | undefined>,
      ) => void,
    ): this;
    on(
      event: 'closeTag' | 'text' | 'cdata' | 'question',
      listener: (value: string) => void,
    ): this;
    on(event: 'error', listener: (error: Error) => void): this;
    write(xml: string): this;
    end(): Error | null;
  }
}
