import { ALL_MONTHS } from '../../domain/history/history';
import { hasProgress } from '../../domain/progress/progressReport';
import { listUnloadedSegments } from '../../storage/manifest';
import { useVisibleState } from './useVisibleState';

/** False until the user has completed a task or focused. A stored month counts without being read. */
export function useHasProgress(): boolean {
  return useVisibleState(
    ({ data, manifest }) =>
      hasProgress(data.history) || listUnloadedSegments(manifest, ALL_MONTHS).length > 0,
  );
}
