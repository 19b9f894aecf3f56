import { createTimeSlicer } from '@tuckleaf/domain';
import JSZip from 'jszip';
import { expect, it, vi } from 'vitest';

import { buildZip } from '../../dev/build-zip';
import { listReadableFixtures, readFixture } from '../../dev/fixtures';
import { CENTRAL_HEADER, END_RECORD } from '../../src/zip/central-directory';
import { ZipReader } from '../../src/zip/zip-reader';

async function readText(bytes, slicer = createTimeSlicer()) {
  return (await ZipReader.open(bytes, slicer)).readText('a', slicer);
}

/** Rewrites a zip that has one entry as a tool does that always uses ZIP64. */
function convertToZip64(bytes) {
  const zip = Buffer.from(bytes);
  const endOffset = zip.length - END_RECORD.length;
  const directoryOffset = zip.readUInt32LE(endOffset + END_RECORD.directoryOffset);

  const extraField = Buffer.from([1, 0, 8, 0, 0, 0, 0, 0, 0, 0, 0, 0]);
  extraField.writeUInt32LE(zip.readUInt32LE(directoryOffset + CENTRAL_HEADER.size), 4);
  zip.writeUInt32LE(0xffffffff, directoryOffset + CENTRAL_HEADER.size);
  zip.writeUInt16LE(extraField.length, directoryOffset + CENTRAL_HEADER.extraLength);
  zip.fill(0xff, endOffset + 8, endOffset + 20);

  const record = Buffer.alloc(56);
  record.writeUInt32LE(0x06064b50, 0);
  record.writeUInt32LE(1, 32);
  record.writeUInt32LE(directoryOffset, 48);
  const locator = Buffer.alloc(20);
  locator.writeUInt32LE(0x07064b50, 0);
  locator.writeUInt32LE(endOffset + extraField.length, 8);
  return Buffer.concat([
    zip.subarray(0, endOffset),
    extraField,
    record,
    locator,
    zip.subarray(endOffset),
  ]);
}

it('reads a ZIP64 file', async () => {
  expect(await readText(convertToZip64(buildZip({ a: 'Text' })))).toBe('Text');
});

it('decodes the encoding that the XML declaration names', async () => {
  const text = '<?xml version="1.0" encoding="ISO-8859-1"?><p>café</p>';
  expect(await readText(buildZip({ a: Buffer.from(text, 'latin1') }))).toBe(text);
});

it('inflates an entry in slices, without splitting a character', async () => {
  const text = Array.from({ length: 30_000 }, (_, index) => `${index}港😀`).join('');
  const slicer = { isExpired: () => true, yieldIfExpired: vi.fn(() => new Promise(setImmediate)) };
  expect(await readText(buildZip({ a: text }), slicer)).toBe(text);
  expect(slicer.yieldIfExpired.mock.calls.length).toBeGreaterThan(5);
});

it.each(listReadableFixtures())('reads the same entries of %s as JSZip', async (name) => {
  const slicer = createTimeSlicer();
  const zip = await ZipReader.open(readFixture(name), slicer);
  const expectedFiles = (await JSZip.loadAsync(readFixture(name))).file(/./);
  expect(zip.listPaths()).toEqual(expectedFiles.map((file) => file.name));
  for (const file of expectedFiles) {
    const content = Buffer.from(await zip.readBytes(file.name, slicer));
    expect(content.toString('base64')).toBe(await file.async('base64'));
  }
});
