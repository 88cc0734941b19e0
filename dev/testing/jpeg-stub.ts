const START_OF_IMAGE = 0xffd8;
const START_OF_BASELINE_FRAME = 0xffc0;
const FRAME_HEADER_LENGTH = 17;

/** Returns `byteCount` bytes that begin with the header of an RGB JPEG, the only part that embedding reads. */
export function createJpegStub(width: number, height: number, byteCount = 32): Uint8Array {
  const view = new DataView(new ArrayBuffer(byteCount));
  view.setUint16(0, START_OF_IMAGE);
  view.setUint16(2, START_OF_BASELINE_FRAME);
  view.setUint16(4, FRAME_HEADER_LENGTH);
  view.setUint8(6, 8);
  view.setUint16(7, height);
  view.setUint16(9, width);
  view.setUint8(11, 3);
  return new Uint8Array(view.buffer);
}
