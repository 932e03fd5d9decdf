import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { HabitPlan } from '../../domain/loopImport/importPlan';
import { LoopImportError } from '../../domain/loopImport/loopImportError';
import {
  importHabits,
  type ImportReview,
  reviewLoopExport,
} from '../../store/actions/importActions';
import { useAppContext } from '../../store/hooks';
import { type Operation, useOperation } from '../backup/useOperation';
import { formatImportError } from './importText';

type ImportStage =
  | { name: 'intro' }
  | { name: 'review'; review: ImportReview }
  | { name: 'done'; habitCount: number };

interface LoopImport {
  stage: ImportStage;
  operation: Operation;
  pickExport(): Promise<void>;
  importPlans(plans: HabitPlan[]): Promise<void>;
}

export function useLoopImport(): LoopImport {
  const { t } = useTranslation();
  const context = useAppContext();
  const { fileExchange, logger } = context.services;
  const operation = useOperation();
  const [stage, setStage] = useState<ImportStage>({ name: 'intro' });

  async function pickExport(): Promise<void> {
    try {
      const file = await fileExchange.pickFile();
      if (file === null) return;
      const reportProgress = await operation.showProgress(t('loopImport.readProgress'));
      setStage({ name: 'review', review: await reviewLoopExport(context, file, reportProgress) });
      operation.close();
    } catch (error) {
      const isRejected = error instanceof LoopImportError;
      if (!isRejected) logger.logError('Reading the Loop export failed.', error);
      operation.showMessage({
        title: t('loopImport.refusedTitle'),
        message: isRejected ? formatImportError(error) : t('backup.errors.unreadable'),
      });
    }
  }

  async function importPlans(plans: HabitPlan[]): Promise<void> {
    // A second press can arrive before the native modal covers the button.
    if (operation.step !== null) return;
    const reportProgress = await operation.showProgress(t('loopImport.importProgress'));
    try {
      await importHabits(context, plans, reportProgress);
      setStage({ name: 'done', habitCount: plans.length });
      operation.close();
    } catch (error) {
      logger.logError('Saving the imported habits failed.', error);
      operation.showMessage({
        title: t('loopImport.failedTitle'),
        message: t('loopImport.failedMessage'),
      });
    }
  }

  return { stage, operation, pickExport, importPlans };
}
