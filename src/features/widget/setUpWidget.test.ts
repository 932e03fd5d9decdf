import { Platform } from 'react-native';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import {
  buildWidgetInfo,
  buildWidgetItem,
  buildWidgetSnapshot,
} from '../../../test/factories/widgetFactories';
import { createFakeClock } from '../../../test/fakes/fakeClock';
import { createFakeKeyValueStore } from '../../../test/fakes/fakeKeyValueStore';
import { buildWidgetTrees, listTexts } from '../../../test/support/widgetTree';
import { setUpWidget } from './setUpWidget';

jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));

const SNAPSHOTS = [buildWidgetSnapshot([buildWidgetItem('Run')])];

function setUpPlatform(platform: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  const keyValueStore = createFakeKeyValueStore();
  const widgetUpdater = setUpWidget({
    keyValueStore,
    clock: createFakeClock(Date.parse('2027-03-03T12:00:00Z')),
    deviceSettings: {
      getRegionalSettings: () => ({ timeZone: 'UTC', weekStart: 1, use24h: true }),
    },
  });
  return { keyValueStore, widgetUpdater };
}

async function listRedrawnTexts(): Promise<unknown[]> {
  const [request] = jest.mocked(requestWidgetUpdate).mock.lastCall ?? [];
  if (!request) throw new Error('requestWidgetUpdate was not called.');
  return listTexts(buildWidgetTrees(await request.renderWidget(buildWidgetInfo())).light);
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('an update redraws the widget that app.config.ts declares', async () => {
  const { widgetUpdater } = setUpPlatform('android');

  await widgetUpdater.updateWidget(SNAPSHOTS);

  expect(jest.mocked(requestWidgetUpdate).mock.calls).toEqual([
    [{ widgetName: 'TodayWidget', renderWidget: expect.any(Function) }],
  ]);
  expect(await listRedrawnTexts()).toContain('Run');
});

test('the registered handler draws the snapshots of the last update', async () => {
  const { widgetUpdater } = setUpPlatform('android');
  await widgetUpdater.updateWidget(SNAPSHOTS);
  const [handleTask] = jest.mocked(registerWidgetTaskHandler).mock.lastCall ?? [];
  const renderWidget = jest.fn();

  await handleTask?.({ widgetAction: 'WIDGET_ADDED', widgetInfo: buildWidgetInfo(), renderWidget });

  expect(listTexts(buildWidgetTrees(renderWidget.mock.calls[0][0]).light)).toContain('Run');
});

test('an update rejects when the write fails', async () => {
  const { widgetUpdater, keyValueStore } = setUpPlatform('android');
  keyValueStore.setFailure(() => true);

  await expect(widgetUpdater.updateWidget(SNAPSHOTS)).rejects.toThrow('setItem');
});

test('iOS registers, stores and draws nothing', async () => {
  const { widgetUpdater, keyValueStore } = setUpPlatform('ios');

  await widgetUpdater.updateWidget(SNAPSHOTS);

  expect(registerWidgetTaskHandler).not.toHaveBeenCalled();
  expect(requestWidgetUpdate).not.toHaveBeenCalled();
  expect(keyValueStore.operations).toEqual([]);
});
