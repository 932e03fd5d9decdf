import Settings from 'lucide-react-native/icons/settings';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { TabHeader } from '../../components/layout/TabHeader';
import { countDaysBetween, type IsoDate } from '../../domain/dates/calendar';
import { formatDate, formatLongDate, formatRelativeDate } from '../../i18n/format';
import { useRootNavigation } from '../../navigation/routes';
import { useToday } from '../../store/hooks';

export function DayHeader({ date }: { date: IsoDate }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const today = useToday();
  const isWithinOneDay = Math.abs(countDaysBetween(today, date)) <= 1;

  return (
    <TabHeader
      title={isWithinOneDay ? formatRelativeDate(date, today) : formatDate(date, 'dayShortMonth')}
      caption={formatLongDate(date, today)}
      actions={
        <>
          <IconButton
            icon={Timer}
            label={t('today.focusTimer')}
            onPress={() => navigation.navigate('Focus')}
          />
          <IconButton
            icon={Settings}
            label={t('today.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    />
  );
}
