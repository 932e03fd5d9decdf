import { createStore, type StoreApi } from 'zustand/vanilla';

import { toZonedNow, type ZonedNow } from '../domain/dates/zonedTime';
import type { PlannerData } from '../domain/plannerData';
import type { AppServices } from '../services/appServices';
import type { StorageContext } from '../storage/storageContext';
import { type AppState, createInitialState } from './appState';
import { createSerialQueue } from './serialQueue';

/** One running app. Every action and subscriber takes it as its first parameter. */
export interface AppContext {
  services: AppServices;
  store: StoreApi<AppState>;
  /** Runs storage jobs one at a time. A job must not await another job. */
  runStorageJob<Result>(job: (storage: StorageContext) => Promise<Result>): Promise<Result>;
}

export function readNow({
  clock,
  deviceSettings,
}: Pick<AppServices, 'clock' | 'deviceSettings'>): ZonedNow {
  return toZonedNow(clock.getEpochMs(), deviceSettings.getRegionalSettings().timeZone);
}

export function createAppContext(services: AppServices): AppContext {
  const { keyValueStore, createId, deviceSettings } = services;
  const enqueue = createSerialQueue();
  return {
    services,
    store: createStore(() =>
      createInitialState(readNow(services), deviceSettings.getRegionalSettings()),
    ),
    runStorageJob: (job) =>
      enqueue(() =>
        job({ keyValueStore, createId, regionalSettings: deviceSettings.getRegionalSettings() }),
      ),
  };
}

/** Returns the exact current time, and updates `now` if its minute or time zone is outdated. */
export function refreshNow({ services, store }: AppContext): ZonedNow {
  const now = readNow(services);
  const { date, time, timeZone } = store.getState().now;
  if (now.date !== date || now.time !== time || now.timeZone !== timeZone) store.setState({ now });
  return now;
}

export function updateData(
  context: AppContext,
  update: (data: PlannerData, now: ZonedNow) => PlannerData,
): void {
  const now = refreshNow(context);
  const { data } = context.store.getState();
  const updatedData = update(data, now);
  // Any state update runs every mounted selector.
  if (updatedData !== data) context.store.setState({ data: updatedData });
}
