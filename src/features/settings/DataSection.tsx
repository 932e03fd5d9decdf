import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/rows/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useAppState } from '../../store/hooks';
import { BackupRow } from '../backup/BackupRow';
import { ReplacedDataRow } from '../backup/ReplacedDataRow';
import { RestoreRow } from '../backup/RestoreRow';
import { LoopImportRow } from '../loopImport/LoopImportRow';
import { DeleteAllDataRow } from './DeleteAllDataRow';

export function DataSection({ onDeleted }: { onDeleted: () => void }): ReactElement {
  const { t } = useTranslation();
  const replacedCopy = useAppState((state) => state.manifest.replacedCopy);
  return (
    <>
      <SectionHeader title={t('settings.data.title')} />
      <RowGroup>
        <BackupRow />
        <RestoreRow />
        {replacedCopy && <ReplacedDataRow copy={replacedCopy} />}
        <LoopImportRow />
        <DeleteAllDataRow onDeleted={onDeleted} />
      </RowGroup>
    </>
  );
}
