// Unpacks one entry of a zip file in bounded memory, and verifies it.
import { Inflate, ZipPassThrough } from 'fflate';
import { FileError } from '../import/FileError';
import { assertUnpackedSize, MAX_ENTRY_BYTES } from './format';
import { readCompressedBytes } from './zipDirectory';

const STORED_METHOD = 0;
// DEFLATE expands at most 1,032 times, so one chunk unpacks to at most 17 MB.
const INFLATE_CHUNK_BYTES = 16_384;

// fflate exposes its CRC-32 only as a property of a zip entry.
function calculateChecksum(bytes) {
  const stream = new ZipPassThrough('');
  stream.ondata = () => {};
  stream.push(bytes, true);
  return stream.crc >>> 0;
}

// Counts what it unpacks, because `declaredSize` can be false.
function inflateBytes(compressedBytes, declaredSize) {
  const bytes = new Uint8Array(declaredSize);
  let byteCount = 0;
  const inflater = new Inflate((chunk) => {
    if (byteCount + chunk.length <= declaredSize) bytes.set(chunk, byteCount);
    byteCount += chunk.length;
  });

  for (let start = 0; start < compressedBytes.length; start += INFLATE_CHUNK_BYTES) {
    const end = start + INFLATE_CHUNK_BYTES;
    try {
      inflater.push(compressedBytes.subarray(start, end), end >= compressedBytes.length);
    } catch (error) {
      throw new FileError('damaged', { cause: error });
    }
    assertUnpackedSize(byteCount, MAX_ENTRY_BYTES);
  }
  return bytes;
}

/** `entry` is an element of listZipEntries' result. Rejects with FileError. */
export async function readZipEntry(file, entry) {
  assertUnpackedSize(Math.max(entry.size, entry.compressedSize), MAX_ENTRY_BYTES);
  const rawBytes = await readCompressedBytes(file, entry);
  const bytes = entry.method === STORED_METHOD ? rawBytes : inflateBytes(rawBytes, entry.size);
  if (calculateChecksum(bytes) !== entry.checksum) throw new FileError('damaged');
  return bytes;
}
