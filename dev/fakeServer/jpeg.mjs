import { ApiError } from "./errors.mjs";

const START_OF_IMAGE = Buffer.from([0xff, 0xd8]);
// Baseline, extended and progressive encoding.
const START_OF_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
const MARKER_BYTES = 2;
const FRAME_HEIGHT_OFFSET = 5;
const FRAME_WIDTH_OFFSET = 7;
const FRAME_HEADER_BYTES = 9;

/** Returns width divided by height, from the frame header of the JPEG in `content`. */
export function readAspectRatio(content) {
  if (!content.subarray(0, MARKER_BYTES).equals(START_OF_IMAGE)) {
    throw new ApiError(415, "unsupported_image", "file is not a JPEG");
  }
  let offset = MARKER_BYTES;
  while (offset + FRAME_HEADER_BYTES <= content.length) {
    if (START_OF_FRAME_MARKERS.includes(content.readUInt16BE(offset))) {
      const width = content.readUInt16BE(offset + FRAME_WIDTH_OFFSET);
      const height = content.readUInt16BE(offset + FRAME_HEIGHT_OFFSET);
      return width / height;
    }
    offset += MARKER_BYTES + content.readUInt16BE(offset + MARKER_BYTES);
  }
  throw new ApiError(422, "corrupt_image", "file has no JPEG frame header");
}
