import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { IsoDate } from '../../domain/dates/calendar';
import { selectDate } from '../../store/actions/dateActions';
import { useAppContext, useToday } from '../../store/hooks';
import { SIZES, SPACING } from '../../theme/tokens';
import { DaySummary } from './DaySummary';
import { WeekStrip } from './WeekStrip';

export function DayCard({ date }: { date: IsoDate }): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const today = useToday();

  return (
    <Card style={styles.card}>
      <DaySummary date={date} />
      <Divider style={styles.divider} />
      <WeekStrip date={date} />
      {date !== today && (
        <>
          <Divider style={styles.divider} />
          <Button
            variant="link"
            isCompact
            icon={Undo2}
            label={t('today.backToToday')}
            onPress={() => selectDate(context, null)}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  divider: { height: SIZES.border, marginHorizontal: SPACING.md },
});
