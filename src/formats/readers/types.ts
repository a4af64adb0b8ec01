import type {Activity} from '../activity/types';

/** Reads one file. Both methods fail with an `ImportError` on bad input. */
export interface ActivityReader {
  writeChunk(chunk: Uint8Array): void;
  finishReading(): Promise<Activity>;
}

/** Receives the elements of one XML format. Names have no namespace prefix. */
export interface XmlHandler {
  openElement(
    name: string,
    getAttributes: () => Record<string, string | undefined>,
  ): void;
  /** `text` is the content of an element that has no children. */
  closeElement(
    name: string,
    parentName: string | undefined,
    text: string,
  ): void;
  getActivity(): Activity;
}
