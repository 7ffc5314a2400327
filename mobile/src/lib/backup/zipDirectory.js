// Locates the entries of a zip file through its central directory (PKWARE APPNOTE, section 4.3).
// fflate's readers do not fit: unzipSync needs the whole file in memory, and Unzip ends an entry at
// any four bytes that look like a signature, which a few hundred megabytes of JPEG often contain.
import { FileError } from '../import/FileError';
import { assertUnpackedSize, MAX_ENTRY_BYTES } from './format';

// The signature and fixed length of each record, and the byte offsets of its fields.
const LOCAL_HEADER = { signature: 0x04034b50, length: 30, nameLength: 26, extraLength: 28 };
const CENTRAL_HEADER = {
  signature: 0x02014b50,
  length: 46,
  method: 10,
  checksum: 16,
  compressedSize: 20,
  size: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  headerOffset: 42,
};
const END_RECORD = { signature: 0x06054b50, length: 22, directorySize: 12, directoryOffset: 16 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20, recordOffset: 8 };
const ZIP64_END_RECORD = { length: 56, directorySize: 40, directoryOffset: 48 };
const EXTRA_FIELD = { length: 4, dataLength: 2 };

const MAX_COMMENT_LENGTH = 0xffff;
const ZIP64_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const ZIP64_VALUE_LENGTH = 8;

function readRange(file, offset, length) {
  if (offset + length > file.size) throw new FileError('damaged');
  return file.readBytes(offset, length);
}

async function readRecord(file, offset, length) {
  const bytes = await readRange(file, offset, length);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const getUint32 = (index) => view.getUint32(index, true);
  return {
    getUint16: (index) => view.getUint16(index, true),
    getUint32,
    getUint64: (index) => getUint32(index) + getUint32(index + 4) * 2 ** 32,
    getText: (start, end) => new TextDecoder().decode(bytes.subarray(start, end)),
  };
}

async function locateDirectory(file) {
  const tailLength = Math.min(file.size, END_RECORD.length + MAX_COMMENT_LENGTH);
  const tail = await readRecord(file, file.size - tailLength, tailLength);
  let endIndex = tailLength - END_RECORD.length;
  while (endIndex >= 0 && tail.getUint32(endIndex) !== END_RECORD.signature) endIndex -= 1;
  if (endIndex < 0) throw new FileError('truncated');

  const locatorIndex = endIndex - ZIP64_LOCATOR.length;
  if (tail.getUint32(locatorIndex) !== ZIP64_LOCATOR.signature) {
    return {
      size: tail.getUint32(endIndex + END_RECORD.directorySize),
      offset: tail.getUint32(endIndex + END_RECORD.directoryOffset),
    };
  }
  const recordOffset = tail.getUint64(locatorIndex + ZIP64_LOCATOR.recordOffset);
  const record = await readRecord(file, recordOffset, ZIP64_END_RECORD.length);
  return {
    size: record.getUint64(ZIP64_END_RECORD.directorySize),
    offset: record.getUint64(ZIP64_END_RECORD.directoryOffset),
  };
}

// Past 4 GB, a header holds placeholders and its ZIP64 extra field holds their values.
function readZip64Values(directory, extraIndex, entry) {
  const fields = ['size', 'compressedSize', 'headerOffset'].filter(
    (field) => entry[field] === ZIP64_PLACEHOLDER,
  );
  if (fields.length === 0) return {};

  let fieldIndex = extraIndex;
  while (directory.getUint16(fieldIndex) !== ZIP64_FIELD_ID) {
    fieldIndex += EXTRA_FIELD.length + directory.getUint16(fieldIndex + EXTRA_FIELD.dataLength);
  }
  const readValue = (valueIndex) =>
    directory.getUint64(fieldIndex + EXTRA_FIELD.length + valueIndex * ZIP64_VALUE_LENGTH);
  return Object.fromEntries(fields.map((field, valueIndex) => [field, readValue(valueIndex)]));
}

function parseCentralHeader(directory, index) {
  if (directory.getUint32(index) !== CENTRAL_HEADER.signature) throw new FileError('damaged');
  const nameIndex = index + CENTRAL_HEADER.length;
  const extraIndex = nameIndex + directory.getUint16(index + CENTRAL_HEADER.nameLength);
  const commentIndex = extraIndex + directory.getUint16(index + CENTRAL_HEADER.extraLength);
  const entry = {
    path: directory.getText(nameIndex, extraIndex),
    method: directory.getUint16(index + CENTRAL_HEADER.method),
    checksum: directory.getUint32(index + CENTRAL_HEADER.checksum),
    compressedSize: directory.getUint32(index + CENTRAL_HEADER.compressedSize),
    size: directory.getUint32(index + CENTRAL_HEADER.size),
    headerOffset: directory.getUint32(index + CENTRAL_HEADER.headerOffset),
  };
  return {
    entry: { ...entry, ...readZip64Values(directory, extraIndex, entry) },
    nextIndex: commentIndex + directory.getUint16(index + CENTRAL_HEADER.commentLength),
  };
}

/** Resolves with `{ path, method, checksum, compressedSize, size, headerOffset }` per entry. */
export async function listZipEntries(file) {
  const start =
    file.size >= LOCAL_HEADER.length && (await readRecord(file, 0, LOCAL_HEADER.length));
  if (!start || start.getUint32(0) !== LOCAL_HEADER.signature) throw new FileError('notBackup');

  try {
    const { offset, size } = await locateDirectory(file);
    assertUnpackedSize(size, MAX_ENTRY_BYTES);
    const directory = await readRecord(file, offset, size);
    const entries = [];
    let index = 0;
    while (index < size) {
      const { entry, nextIndex } = parseCentralHeader(directory, index);
      entries.push(entry);
      index = nextIndex;
    }
    return entries;
  } catch (error) {
    // DataView throws RangeError when a corrupt length points outside its record.
    throw error.name === 'RangeError' ? new FileError('damaged', { cause: error }) : error;
  }
}

export async function readCompressedBytes(file, { headerOffset, compressedSize }) {
  const header = await readRecord(file, headerOffset, LOCAL_HEADER.length);
  const variableLength =
    header.getUint16(LOCAL_HEADER.nameLength) + header.getUint16(LOCAL_HEADER.extraLength);
  return readRange(file, headerOffset + LOCAL_HEADER.length + variableLength, compressedSize);
}
