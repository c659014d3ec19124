import { getElement } from './dom';

const encodedResources: Record<string, string> = JSON.parse(getElement('resources').textContent);

/** Returns a file that the build inlined into the page. */
export function readResource(fileName: string): Uint8Array<ArrayBuffer> {
  const base64 = encodedResources[fileName];
  if (base64 === undefined) throw new Error(`The viewer has no resource named ${fileName}`);
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

/** Implements pdf.js's `StandardFontDataFactory` and `WasmFactory` options without a request. */
export class InlineResourceFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    return readResource(filename);
  }
}
