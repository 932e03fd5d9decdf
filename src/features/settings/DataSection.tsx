import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/rows/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { DeleteAllDataRow } from './DeleteAllDataRow';

export function DataSection({ onDeleted }: { onDeleted: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('settings.data.title')} />
      <RowGroup>
        <DeleteAllDataRow onDeleted={onDeleted} />
      </RowGroup>
    </>
  );
}
