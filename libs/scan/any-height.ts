/** Pieces of the recogniser's ONNX file, as protobuf, and replacements of the same length. */
const EDITS: [string, string][] = [
  // The input's third dimension is 48. It becomes one without a name, which takes any size.
  ['\n\x02\x08\x03\n\x02\x080', '\n\x02\x08\x03\n\x02\x12\0'],
  // The pool that flattens a line needs three rows. It gets one of padding, which it does not count.
  [
    'pads@\0@\0@\0@\0\xa0\x01\x07*\x18\n\x11count_include_pad\x18\0',
    'pads@\0@\0@\x01@\0\xa0\x01\x07*\x18\n\x11count_include_pad\x18\0',
  ],
];

const bytesOf = (text: string): Uint8Array => Uint8Array.from(text, (each) => each.charCodeAt(0));

/**
 * The recogniser's file, made to take lines from 17 to 48 pixels high. Its weights are untouched,
 * and it reads a line of 48 as before. The time that a line takes goes by its height.
 */
export function takingAnyHeight(recogniser: Uint8Array): Uint8Array {
  const edited = new Uint8Array(recogniser);
  for (const [before, after] of EDITS) edited.set(bytesOf(after), placeOf(bytesOf(before), edited));
  return edited;
}

/** From the end, since the graph follows the weights. */
function placeOf(piece: Uint8Array, file: Uint8Array): number {
  for (let at = file.length - piece.length; at >= 0; at--) {
    if (piece.every((byte, index) => file[at + index] === byte)) return at;
  }
  throw new Error('The recogniser is not the model that the scanner was written for');
}
