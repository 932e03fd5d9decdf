import { type ReactElement, useEffect, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, useColorScheme, View } from 'react-native';

import { SectionHeader } from '../../src/components/SectionHeader';
import { MS_PER_DAY, MS_PER_MINUTE, MS_PER_SECOND } from '../../src/domain/dates/calendar';
import { TODAY_URL } from '../../src/features/widget/widgetConfig';
import { formatDate, joinFacts } from '../../src/i18n/format';
import { readNow } from '../../src/store/appContext';
import { AppThemeProvider } from '../../src/theme/AppThemeProvider';
import { COLOR_SCHEMES } from '../../src/theme/colors';
import { RADII, SPACING } from '../../src/theme/tokens';
import type { PreviewApi } from '../browser/previewApi';
import type { PreviewDevice } from '../browser/previewDevice';
import { generateDocument } from '../sampleData/generatedDocument';
import { WidgetPreview } from '../widget/WidgetPreview';
import { NotificationPanel } from './NotificationPanel';
import { PanelActions } from './PanelActions';

const PANEL_WIDTH = 390;
const WIDGET_SIZE = { width: 350, height: 280 };

interface DeveloperPanelProps {
  device: PreviewDevice;
  api: PreviewApi;
}

export function DeveloperPanel({ device, api }: DeveloperPanelProps): ReactElement {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [now, setNow] = useState(() => readNow(device));

  useEffect(() => {
    const refreshPanel = (): void => setNow(readNow(device));
    const timer = setInterval(refreshPanel, MS_PER_SECOND);
    const removeListener = device.widgetUpdater.addChangeListener(refreshPanel);
    return () => {
      clearInterval(timer);
      removeListener();
    };
  }, [device]);

  const loadYears = (yearCount: number): Promise<void> =>
    api.loadDocument(generateDocument(now.date, yearCount));

  return (
    <View
      role="complementary"
      aria-label="Developer panel"
      style={[styles.panel, { backgroundColor: COLOR_SCHEMES[colorScheme].background }]}
    >
      <AppThemeProvider colorScheme={colorScheme}>
        <ScrollView contentContainerStyle={styles.content}>
          <SectionHeader title="Replace the data" />
          <PanelActions
            actions={{
              'Load sample data': api.loadSampleData,
              '1 year': () => loadYears(1),
              '10 years': () => loadYears(10),
            }}
          />
          <SectionHeader title={joinFacts('Clock', formatDate(now.date, 'short'), now.time)} />
          <PanelActions
            actions={{
              '+5 min': () => device.shiftClock(5 * MS_PER_MINUTE),
              '+1 hour': () => device.shiftClock(60 * MS_PER_MINUTE),
              '+1 day': () => device.shiftClock(MS_PER_DAY),
              'Real time': device.resetClock,
            }}
          />
          <NotificationPanel device={device} now={now} />
          <SectionHeader title="Widget" />
          <Pressable role="button" aria-label="Widget" onPress={() => device.openUrl(TODAY_URL)}>
            <WidgetPreview
              {...WIDGET_SIZE}
              date={now.date}
              snapshot={api.getWidgetSnapshot()}
              colorScheme={colorScheme}
            />
          </Pressable>
        </ScrollView>
      </AppThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '100%',
    width: PANEL_WIDTH,
    marginLeft: SPACING.xl,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  content: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.page },
});
