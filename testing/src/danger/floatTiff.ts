const [SHORT, LONG, DOUBLE] = [3, 4, 12];
const TAG_BYTES = 12;
const PIXEL_SCALE_AT = 160;
const DATA_AT = PIXEL_SCALE_AT + 3 * Float64Array.BYTES_PER_ELEMENT;

/** An uncompressed TIFF of one float32 band, which sharp cannot write. One GeoTIFF tag gives the size of a pixel. */
export function floatTiff(values: Float32Array, width: number, pixelMetres: number): Buffer[] {
  const height = values.length / width;
  const tags = Object.values({
    width: [256, LONG, 1, width],
    height: [257, LONG, 1, height],
    bitsPerSample: [258, SHORT, 1, 32],
    uncompressed: [259, SHORT, 1, 1],
    blackIsZero: [262, SHORT, 1, 1],
    stripOffset: [273, LONG, 1, DATA_AT],
    samplesPerPixel: [277, SHORT, 1, 1],
    rowsPerStrip: [278, LONG, 1, height],
    stripBytes: [279, LONG, 1, values.byteLength],
    floatSamples: [339, SHORT, 1, 3],
    pixelScale: [33550, DOUBLE, 3, PIXEL_SCALE_AT],
  });
  const head = Buffer.alloc(DATA_AT);
  const tagsAt = head.writeUInt16LE(tags.length, head.write('II*\0\x08\0\0\0', 'latin1'));
  tags.forEach(([tag, type, count, value], index) => {
    const countAt = head.writeUInt16LE(type, head.writeUInt16LE(tag, tagsAt + index * TAG_BYTES));
    head.writeUInt32LE(value, head.writeUInt32LE(count, countAt));
  });
  head.writeDoubleLE(pixelMetres, head.writeDoubleLE(pixelMetres, PIXEL_SCALE_AT));
  return [head, Buffer.from(values.buffer)];
}
