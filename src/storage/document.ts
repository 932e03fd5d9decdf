import * as v from 'valibot';

import { getPhaseLengthMin, type TimerState } from '../domain/focus/timerState';
import { addRecords, concatRecords, listMonthRecords } from '../domain/history/history';
import type { PlannerData } from '../domain/plannerData';
import {
  createDefaultSettings,
  type RegionalSettings,
  type Settings,
} from '../domain/settings/settings';
import { DocumentError } from './documentError';
import {
  concatLists,
  createEmptyLists,
  extractRecordLists,
  parseRecordLists,
  type RecordLists,
  toRecordLists,
} from './recordLists';
import { snoozesSchema, timerStateSchema } from './schema/recordSchemas';
import { parseSettings } from './schema/settingsSchema';

const SCHEMA_VERSION = 1;

/** The format of the main key and of a backup file. */
export interface PlannerDocument extends RecordLists, Pick<PlannerData, 'snoozes' | 'timerState'> {
  settings: Settings & { schemaVersion: number };
}

export interface ParsedDocument {
  data: PlannerData;
  invalidRecords: RecordLists;
}

const versionSchema = v.object({ settings: v.object({ schemaVersion: v.number() }) });

const stateSchema = v.object({
  snoozes: v.fallback(snoozesSchema, () => []),
  timerState: v.fallback(v.nullable(timerStateSchema), null),
  settings: v.optional(v.unknown()),
});

function assertSupportedVersion(json: unknown): void {
  if (!v.is(versionSchema, json) || json.settings.schemaVersion <= SCHEMA_VERSION) return;
  throw new DocumentError(
    'newerVersion',
    `schemaVersion ${json.settings.schemaVersion} is newer than the supported ${SCHEMA_VERSION}.`,
  );
}

function fillTimerState(
  timerState: v.InferOutput<typeof timerStateSchema>,
  settings: Settings,
): TimerState | null {
  // Without `plannedMin`, a document stores "no timer" as an idle timer at the start of a cycle.
  const { status, phase, intervalIndex } = timerState;
  const isCycleStart = status === 'idle' && phase === 'focus' && intervalIndex === 0;
  if (isCycleStart && !timerState.plannedMin) return null;

  const plannedMin = timerState.plannedMin ?? getPhaseLengthMin(phase, settings);
  return { ...timerState, plannedMin };
}

/** Throws a `DocumentError` if `json` is not a document of a supported version. */
export function parseDocument(json: unknown, regionalSettings: RegionalSettings): ParsedDocument {
  assertSupportedVersion(json);
  const lists = extractRecordLists(json);
  const { tasks, records, invalidRecords } = parseRecordLists(lists, regionalSettings.timeZone);
  const state = v.parse(stateSchema, json);
  const settings = parseSettings(state.settings, createDefaultSettings(regionalSettings));
  return {
    data: {
      tasks,
      history: addRecords({}, records),
      snoozes: state.snoozes,
      timerState: state.timerState && fillTimerState(state.timerState, settings),
      settings,
    },
    invalidRecords,
  };
}

export function toDocument(
  data: PlannerData,
  invalidRecords: RecordLists = createEmptyLists(),
): PlannerDocument {
  const lists = toRecordLists(data.tasks, concatRecords(listMonthRecords(data.history)));
  return {
    ...concatLists(lists, invalidRecords),
    snoozes: data.snoozes,
    timerState: data.timerState,
    settings: { ...data.settings, schemaVersion: SCHEMA_VERSION },
  };
}
