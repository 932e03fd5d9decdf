import type { IsoDate } from '../domain/dates/calendar';
import type { ZonedNow } from '../domain/dates/zonedTime';
import { createEmptyData, type PlannerData } from '../domain/plannerData';
import type { RegionalSettings } from '../domain/settings/settings';
import type { Task } from '../domain/tasks/task';
import type { DeletedTask } from '../domain/tasks/taskDeletion';
import type { PermissionStatus } from '../services/notifier/notifier';
import { DEFAULT_DEVICE_STATE, type DeviceState } from '../storage/deviceState';
import { createEmptyManifest, type Manifest, type RecoveryCopy } from '../storage/manifest';

export interface LoadFailure {
  isNewerVersion: boolean;
  lastGoodCopy: RecoveryCopy | null;
}

export interface AppState {
  /** Nothing is written, scheduled or cancelled unless this is `ready`. */
  loadStatus: 'loading' | 'ready' | 'failed';
  loadFailure: LoadFailure | null;

  data: PlannerData;
  /**
   * `data` as storage has it. Another reference means that a save is due. Null after a rejected
   * write, which may have taken effect.
   */
  savedData: PlannerData | null;
  manifest: Manifest;
  hasSaveFailed: boolean;
  /** Completions and skips under the main key whose task was missing at load. */
  orphanedMarkCount: number;
  /** The completed fraction of a running history load. */
  historyLoadProgress: number | null;
  deviceState: DeviceState;

  /** Changes once a minute in the foreground. An action calls `refreshNow` for the exact time. */
  now: ZonedNow;
  isForeground: boolean;
  /** Null until the first answer from the system. */
  permissionStatus: PermissionStatus | null;

  /** The date that the Today tab shows; null follows today. */
  selectedDate: IsoDate | null;
  /** The task that the editor created last. */
  createdTask: Task | null;
  /** The deletion that Undo would reverse. */
  deletedTask: DeletedTask | null;
}

export function createInitialState(now: ZonedNow, regionalSettings: RegionalSettings): AppState {
  const data = createEmptyData(regionalSettings);
  return {
    loadStatus: 'loading',
    loadFailure: null,
    data,
    savedData: data,
    manifest: createEmptyManifest(),
    hasSaveFailed: false,
    orphanedMarkCount: 0,
    historyLoadProgress: null,
    deviceState: DEFAULT_DEVICE_STATE,
    now,
    isForeground: true,
    permissionStatus: null,
    selectedDate: null,
    createdTask: null,
    deletedTask: null,
  };
}
