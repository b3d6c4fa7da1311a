/** The one platform global that core uses. Node, Hermes and browsers all have it. */
declare class TextEncoder {
  encode(text: string): Uint8Array;
}
