import * as v from 'valibot';

import type { IsoMonth } from '../domain/dates/calendar';
import { decodeUtf8, hasSignature, MAX_FILE_BYTES } from '../domain/fileFormat';
import { countRecords, listMonthRecords } from '../domain/history/history';
import { countOrphanedMarks } from '../domain/history/orphans';
import type { RegionalSettings } from '../domain/settings/settings';
import { type ParsedDocument, parseDocument, toDocument } from './document';
import { DocumentError, parseJson } from './documentError';
import { countListItems } from './recordLists';
import { countSchema } from './schema/primitives';
import { fitsInBytes } from './utf8Size';

export type BackupErrorCode =
  | 'empty'
  | 'tooLarge'
  | 'zip'
  | 'sqlite'
  | 'notUtf8'
  | 'invalidJson'
  | 'notBackup'
  | 'newerVersion'
  | 'rawExport'
  | 'listsSegments'
  | 'noReadableRecord';

export class BackupError extends Error {
  constructor(readonly code: BackupErrorCode) {
    super(`The backup was rejected with code ${code}.`);
    this.name = 'BackupError';
  }
}

export interface Backup extends ParsedDocument {
  /** The months that the app could not read when it wrote the backup. */
  unreadableMonths: IsoMonth[];
}

/** The fields that a backup has in addition to the document. */
const damageSchema = v.object({
  unreadableMonths: v.fallback(
    v.array(v.pipe(v.string(), v.regex(/^\d{4}-(0[1-9]|1[0-2])$/))),
    () => [],
  ),
  unreadableRecordCount: v.fallback(countSchema, 0),
});

const rawExportSchema = v.object({ rawValues: v.object({}) });
/** The main key's value is a valid document that lacks the history in its segments. */
const mainValueSchema = v.object({ segments: v.pipe(v.array(v.unknown()), v.nonEmpty()) });

export function countUnreadableRecords({ data, invalidRecords }: ParsedDocument): number {
  return countListItems(invalidRecords) + countOrphanedMarks(data);
}

function hasReadableRecord({ data }: ParsedDocument): boolean {
  const recordCount = listMonthRecords(data.history).reduce(
    (sum, records) => sum + countRecords(records),
    data.tasks.length,
  );
  return recordCount > countOrphanedMarks(data);
}

export function assertBackupSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) throw new BackupError('tooLarge');
}

/** Throws a `BackupError` instead of returning text that `parseBackup` would refuse as too large. */
export function serializeBackup(backup: Backup): string {
  const text = JSON.stringify({
    ...toDocument(backup.data, backup.invalidRecords),
    unreadableMonths: backup.unreadableMonths,
    unreadableRecordCount: countUnreadableRecords(backup),
  });
  if (!fitsInBytes(text, MAX_FILE_BYTES)) throw new BackupError('tooLarge');
  return text;
}

function decodeBackup(bytes: Uint8Array): string {
  assertBackupSize(bytes.length);
  if (hasSignature(bytes, 'zip')) throw new BackupError('zip');
  if (hasSignature(bytes, 'sqlite')) throw new BackupError('sqlite');
  const text = decodeUtf8(bytes)?.trim();
  if (text === undefined) throw new BackupError('notUtf8');
  if (text === '') throw new BackupError('empty');
  if (!text.startsWith('{')) throw new BackupError('notBackup');
  return text;
}

function parseBackupText(text: string, regionalSettings: RegionalSettings): Backup {
  const json = parseJson(text);
  if (v.is(rawExportSchema, json)) throw new BackupError('rawExport');
  const document = parseDocument(json, regionalSettings);
  if (v.is(mainValueSchema, json)) throw new BackupError('listsSegments');

  // Records that were unreadable when the backup was written are no reason to refuse it.
  const { unreadableMonths, unreadableRecordCount } = v.parse(damageSchema, json);
  if (countUnreadableRecords(document) > unreadableRecordCount && !hasReadableRecord(document)) {
    throw new BackupError('noReadableRecord');
  }
  return { ...document, unreadableMonths };
}

/** Throws a `BackupError` if `bytes` is not a backup that can be restored. */
export function parseBackup(bytes: Uint8Array, regionalSettings: RegionalSettings): Backup {
  try {
    return parseBackupText(decodeBackup(bytes), regionalSettings);
  } catch (error) {
    if (!(error instanceof DocumentError)) throw error;
    const { code } = error;
    throw new BackupError(code === 'invalidJson' || code === 'newerVersion' ? code : 'notBackup');
  }
}
