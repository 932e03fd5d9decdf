import { addRecords } from '../domain/history/history';
import { createEmptyData, type PlannerData } from '../domain/plannerData';
import { parseDocument } from './document';
import { DocumentError } from './documentError';
import { createEmptyManifest, type Manifest, parseReferences, type Segment } from './manifest';
import {
  concatLists,
  countListItems,
  extractRecordLists,
  type ParsedRecords,
  parseRecordLists,
} from './recordLists';
import { readJson, readValue, type StoredValue } from './splitValue';
import type { StorageContext } from './storageContext';
import { isDependentKey, MAIN_KEY } from './storageKeys';

export interface StoredData {
  data: PlannerData;
  manifest: Manifest;
}

function parseStoredData(
  { json, partKeys }: StoredValue,
  { regionalSettings }: StorageContext,
): StoredData {
  const { data, invalidRecords } = parseDocument(json, regionalSettings);
  const references = parseReferences(json);
  const segments = references.segments.map((segment): Segment => ({
    ...segment,
    status: 'unloaded',
  }));
  return {
    data,
    manifest: { ...references, segments, invalidRecords, hasMainKey: true, partKeys },
  };
}

/** Loads the main key, without its segments. Writes nothing. */
export async function loadData(context: StorageContext): Promise<StoredData> {
  const value = await readValue(context.keyValueStore, MAIN_KEY);
  if (value !== null) return parseStoredData(value, context);

  const keys = await context.keyValueStore.getAllKeys();
  if (keys.some(isDependentKey)) {
    throw new DocumentError(
      'missingValue',
      `${MAIN_KEY} is missing, but keys that it lists exist.`,
    );
  }
  return { data: createEmptyData(context.regionalSettings), manifest: createEmptyManifest() };
}

/** Loads a recovery copy, without its segments. */
export async function loadCopy(context: StorageContext, key: string): Promise<StoredData> {
  const json = await readJson(context.keyValueStore, key);
  return parseStoredData({ json, partKeys: [] }, context);
}

export async function readSegment(context: StorageContext, key: string): Promise<ParsedRecords> {
  const lists = extractRecordLists(await readJson(context.keyValueStore, key));
  return parseRecordLists(lists, context.regionalSettings.timeZone);
}

/** Adds the content of `segment` to the data in memory. A null `content` marks it unreadable. */
export function mergeSegment(
  { data, manifest }: StoredData,
  segment: Segment,
  content: ParsedRecords | null,
): StoredData {
  const updateSegment = (changes: Partial<Segment>): Segment[] =>
    manifest.segments.map((other) =>
      other.key === segment.key ? { ...other, ...changes } : other,
    );
  if (content === null) {
    return { data, manifest: { ...manifest, segments: updateSegment({ status: 'unreadable' }) } };
  }

  // A segment has no repeating tasks or open to-dos, so any that it contains are invalid.
  const { tasks, records } = content;
  const invalidRecords = {
    ...content.invalidRecords,
    tasks: [...content.invalidRecords.tasks, ...tasks],
  };
  const history = addRecords(data.history, records);
  // Without `savedRecords` the next save rewrites the segment, and keeps its invalid records in the
  // main key.
  const equalsStoredValue = !data.history[segment.month] && countListItems(invalidRecords) === 0;
  const savedRecords = equalsStoredValue ? history[segment.month] : undefined;
  return {
    data: { ...data, history },
    manifest: {
      ...manifest,
      segments: updateSegment({ status: 'loaded', savedRecords }),
      invalidRecords: concatLists(manifest.invalidRecords, invalidRecords),
    },
  };
}
