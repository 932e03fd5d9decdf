import { useState } from 'react';

import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../../domain/tasks/task';
import {
  type TaskDraft,
  type TaskDraftErrors,
  validateTaskDraft,
} from '../../domain/tasks/taskDraft';
import { t } from '../../i18n';

type ErrorCode = NonNullable<TaskDraftErrors[keyof TaskDraftErrors]>;

/** An empty required field shows its error only after Save. */
const DEFERRED_ERRORS: ErrorCode[] = ['titleRequired', 'weekdayRequired'];

export interface TaskForm {
  draft: TaskDraft;
  isChanged: boolean;
  updateDraft(changes: Partial<TaskDraft>): void;
  getError(field: keyof TaskDraftErrors): string | undefined;
  /** Reveals every error, and returns the first invalid field. */
  validateForm(): keyof TaskDraftErrors | undefined;
}

export function useTaskForm(createInitialDraft: () => TaskDraft): TaskForm {
  const [initialDraft] = useState(createInitialDraft);
  const [draft, setDraft] = useState(initialDraft);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const errors = validateTaskDraft(draft);

  return {
    draft,
    isChanged: JSON.stringify(draft) !== JSON.stringify(initialDraft),
    updateDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    getError(field) {
      const code = errors[field];
      if (code === undefined || (!hasSubmitted && DEFERRED_ERRORS.includes(code))) return undefined;
      return t(`editor.errors.${code}`, {
        maxTitleLength: MAX_TITLE_LENGTH,
        maxNotesLength: MAX_NOTES_LENGTH,
      });
    },
    validateForm() {
      setHasSubmitted(true);
      return (Object.keys(errors) as (keyof TaskDraftErrors)[])[0];
    },
  };
}
