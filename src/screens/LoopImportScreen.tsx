import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '../components/layout/StackHeader';
import { OperationDialog } from '../features/backup/OperationDialog';
import { HabitReview } from '../features/loopImport/HabitReview';
import { ImportIntro } from '../features/loopImport/ImportIntro';
import { ImportResult } from '../features/loopImport/ImportResult';
import { useLoopImport } from '../features/loopImport/useLoopImport';
import type { RootScreenProps } from '../navigation/routes';

export function LoopImportScreen({ navigation }: RootScreenProps<'LoopImport'>): ReactElement {
  const { t } = useTranslation();
  const { stage, operation, pickExport, importPlans } = useLoopImport();
  const header = <StackHeader title={t('loopImport.title')} onBack={() => navigation.goBack()} />;

  return (
    <>
      {stage.name === 'intro' && (
        <ImportIntro header={header} onChooseFile={() => void pickExport()} />
      )}
      {stage.name === 'review' && (
        <HabitReview
          header={header}
          review={stage.review}
          onImport={(plans) => void importPlans(plans)}
          onClose={() => navigation.goBack()}
        />
      )}
      {stage.name === 'done' && (
        <ImportResult
          header={header}
          habitCount={stage.habitCount}
          onShowRoutines={() => navigation.popTo('Tabs', { screen: 'Repeating' })}
        />
      )}
      <OperationDialog operation={operation} />
    </>
  );
}
