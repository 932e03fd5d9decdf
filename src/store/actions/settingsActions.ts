import type { Settings } from '../../domain/settings/settings';
import { type AppContext, updateData } from '../appContext';

export function updateSettings(context: AppContext, changes: Partial<Settings>): void {
  updateData(context, (data) => ({ ...data, settings: { ...data.settings, ...changes } }));
}
