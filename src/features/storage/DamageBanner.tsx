import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { Banner } from '../../components/Banner';
import { formatMonths } from '../../i18n/format';
import { listUnreadableMonths } from '../../storage/manifest';
import { updateDeviceState } from '../../store/actions/deviceStateActions';
import { useAppContext, useAppState } from '../../store/hooks';
import { selectUnreadableRecordCount } from '../../store/selectors';

/** Reports unreadable records and months. Once dismissed, it returns only if their number grows. */
export function DamageBanner(): ReactElement | null {
  const { t } = useTranslation();
  const context = useAppContext();
  const recordCount = useAppState(selectUnreadableRecordCount);
  const months = useAppState(useShallow((state) => listUnreadableMonths(state.manifest)));
  const dismissedCount = useAppState((state) => state.deviceState.dismissedDamageCount);
  const damageCount = recordCount + months.length;
  if (damageCount <= dismissedCount) return null;

  const sentences = [
    recordCount > 0 && t('storage.damage.records', { count: recordCount }),
    months.length > 0 && t('storage.damage.months', { months: formatMonths(months) }),
    t('storage.damage.retained'),
  ];
  return (
    <Banner
      title={t('storage.damage.title')}
      message={sentences.filter(Boolean).join(' ')}
      onDismiss={() => void updateDeviceState(context, { dismissedDamageCount: damageCount })}
    />
  );
}
