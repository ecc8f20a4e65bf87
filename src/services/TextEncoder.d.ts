/** Hermes implements this global natively. */
declare class TextEncoder {
  encode(text: string): Uint8Array;
}
