import { ModelError } from '../modelErrors';
import type { HeaderReader } from './headerReader';

const STRING_TYPE = 8;
const ARRAY_TYPE = 9;

interface NumberType {
  byteLength: number;
  getValue(view: DataView): number;
}

/** By GGUF value type id. A boolean (7) reads as 0 or 1. */
const NUMBER_TYPES: Readonly<Record<number, NumberType | undefined>> = {
  0: { byteLength: 1, getValue: view => view.getUint8(0) },
  1: { byteLength: 1, getValue: view => view.getInt8(0) },
  2: { byteLength: 2, getValue: view => view.getUint16(0, true) },
  3: { byteLength: 2, getValue: view => view.getInt16(0, true) },
  4: { byteLength: 4, getValue: view => view.getUint32(0, true) },
  5: { byteLength: 4, getValue: view => view.getInt32(0, true) },
  6: { byteLength: 4, getValue: view => view.getFloat32(0, true) },
  7: { byteLength: 1, getValue: view => view.getUint8(0) },
  10: { byteLength: 8, getValue: view => Number(view.getBigUint64(0, true)) },
  11: { byteLength: 8, getValue: view => Number(view.getBigInt64(0, true)) },
  12: { byteLength: 8, getValue: view => view.getFloat64(0, true) },
};

/** Arrays are located, not read. */
export interface GgufMetadata {
  numbers: Map<string, number>;
  strings: Map<string, string>;
  stringArrayOffsets: Map<string, number[]>;
  numberArrayRanges: Map<string, { offset: number; byteLength: number }>;
}

export async function readGgufMetadata(
  reader: HeaderReader,
  entryCount: number
): Promise<GgufMetadata> {
  const metadata: GgufMetadata = {
    numbers: new Map(),
    strings: new Map(),
    stringArrayOffsets: new Map(),
    numberArrayRanges: new Map(),
  };
  for (let entryIndex = 0; entryIndex < entryCount; entryIndex++) {
    const key = await reader.readString();
    if (key === '') throw new ModelError('file_corrupt', `Metadata key ${entryIndex} is empty`);

    const typeId = await reader.readUint32();
    if (typeId === STRING_TYPE) {
      metadata.strings.set(key, await reader.readString());
    } else if (typeId === ARRAY_TYPE) {
      await locateArray(reader, key, metadata);
    } else {
      const type = getNumberType(typeId, key);
      metadata.numbers.set(key, type.getValue(await reader.readView(type.byteLength)));
    }
  }
  return metadata;
}

async function locateArray(
  reader: HeaderReader,
  key: string,
  metadata: GgufMetadata
): Promise<void> {
  const elementTypeId = await reader.readUint32();
  const elementCount = await reader.readUint64();
  if (elementTypeId === STRING_TYPE) {
    metadata.stringArrayOffsets.set(key, await reader.skipStrings(elementCount));
    return;
  }
  const byteLength = elementCount * getNumberType(elementTypeId, key).byteLength;
  metadata.numberArrayRanges.set(key, { offset: reader.position, byteLength });
  reader.skipBytes(byteLength);
}

function getNumberType(typeId: number, key: string): NumberType {
  const type = NUMBER_TYPES[typeId];
  if (!type) throw new ModelError('file_corrupt', `Metadata "${key}" has unknown type ${typeId}`);
  return type;
}
