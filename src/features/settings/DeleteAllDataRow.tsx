import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../../components/rows/MenuRow';
import { DeleteAllDataDialog } from './DeleteAllDataDialog';

export function DeleteAllDataRow({ onDeleted }: { onDeleted: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <MenuRow
        icon={Trash2}
        tone="error"
        label={t('settings.data.deleteAll')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DeleteAllDataDialog onDeleted={onDeleted} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
