import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { StackHeader } from '../../components/layout/StackHeader';

/** Replaces a task's screen if the task is deleted while that screen is in the stack. */
export function MissingTask({ onBack }: { onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<StackHeader onBack={onBack} />}>
      <EmptyState
        icon={SearchX}
        title={t('detail.missingTitle')}
        message={t('detail.missingMessage')}
      />
    </ScrollScreen>
  );
}
