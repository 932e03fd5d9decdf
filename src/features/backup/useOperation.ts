import { type ReactNode, useState } from 'react';

import { waitForPaint } from '../../components/dialogs/waitForPaint';
import type { ProgressReporter } from '../../domain/progressReporter';

/** Waiting for a frame on every report would take longer than the work itself. */
const MIN_PAINT_INTERVAL_MS = 80;

interface MessageStep {
  kind: 'message';
  title: string;
  message: string;
  details?: ReactNode;
  /** Replaces OK with a confirm button and Cancel. */
  confirmation?: { label: string; onConfirm: () => void };
}

interface ProgressStep {
  kind: 'progress';
  title: string;
  fraction: number;
}

type OperationStep = MessageStep | ProgressStep;

export interface Operation {
  step: OperationStep | null;
  showMessage(message: Omit<MessageStep, 'kind'>): void;
  /** Resolves once the indicator is on screen, so the caller may then block the thread. */
  showProgress(title: string): Promise<ProgressReporter>;
  close(): void;
}

/** The state of an `OperationDialog`. */
export function useOperation(): Operation {
  const [step, setStep] = useState<OperationStep | null>(null);

  async function showProgress(title: string): Promise<ProgressReporter> {
    setStep({ kind: 'progress', title, fraction: 0 });
    await waitForPaint();
    let lastPaintMs = performance.now();
    return async (fraction) => {
      if (performance.now() - lastPaintMs < MIN_PAINT_INTERVAL_MS) return;
      setStep({ kind: 'progress', title, fraction });
      await waitForPaint();
      lastPaintMs = performance.now();
    };
  }

  return {
    step,
    showProgress,
    showMessage: (message) => setStep({ kind: 'message', ...message }),
    close: () => setStep(null),
  };
}
