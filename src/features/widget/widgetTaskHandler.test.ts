import { PixelRatio } from 'react-native';
import type { WidgetInfo } from 'react-native-android-widget';

import {
  buildWidgetInfo,
  buildWidgetItem,
  buildWidgetSnapshot,
} from '../../../test/factories/widgetFactories';
import { createFakeClock } from '../../../test/fakes/fakeClock';
import { createFakeKeyValueStore } from '../../../test/fakes/fakeKeyValueStore';
import { buildWidgetTrees, listNodes, listTexts } from '../../../test/support/widgetTree';
import type { WidgetSnapshot } from '../../domain/widget/widgetSnapshot';
import { COLOR_SCHEMES } from '../../theme/colors';
import { WIDGET_MIN_SIZE } from './widgetConfig';
import { createWidgetTaskHandler } from './widgetTaskHandler';

const RUN = buildWidgetItem('Run', { time: '07:00', done: true });
const READ = buildWidgetItem('Read', { time: '21:30' });
const PAY_RENT = buildWidgetItem('Pay rent', { kind: 'oneTime' });
const SNAPSHOT = buildWidgetSnapshot([RUN, READ, PAY_RENT]);
const STALE_TEXTS = ['Today', 'Wed 3 Mar', 'Open Dayrung', 'Tap to see your day'];

interface HandlerOptions {
  instant?: string;
  timeZone?: string;
  size?: Partial<WidgetInfo>;
}

function createStore(...snapshots: WidgetSnapshot[]) {
  return createFakeKeyValueStore([['dayrung:widget', JSON.stringify(snapshots)]]);
}

async function runHandler(
  keyValueStore: ReturnType<typeof createStore>,
  { instant = '2027-03-03T12:00:00Z', timeZone = 'UTC', size }: HandlerOptions = {},
) {
  const renderWidget = jest.fn();
  const handleTask = createWidgetTaskHandler({
    keyValueStore,
    clock: createFakeClock(Date.parse(instant)),
    deviceSettings: { getRegionalSettings: () => ({ timeZone, weekStart: 1, use24h: true }) },
  });
  await handleTask({
    widgetAction: 'WIDGET_UPDATE',
    widgetInfo: buildWidgetInfo(size),
    renderWidget,
  });
  return buildWidgetTrees(renderWidget.mock.calls[0][0]);
}

beforeEach(() => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);
});

test('draws the date, the progress and each task with its time', async () => {
  const { light } = await runHandler(createStore(SNAPSHOT));

  expect(listTexts(light).join(' | ')).toBe(
    'Today | Wed 3 Mar | 1 of 3 | 07:00 | Run | 21:30 | Read | Pay rent',
  );
});

test('draws a checkmark for completed tasks only', async () => {
  const { light } = await runHandler(createStore(SNAPSHOT));

  const checkboxes = listNodes(light).filter((node) => node.type === 'SvgWidget');
  const checkedStates = checkboxes.map((node) => String(node.props.svgString).includes('<path'));
  expect(checkedStates).toEqual([true, false, false]);
});

test('draws a light and a dark version', async () => {
  const { light, dark } = await runHandler(createStore(SNAPSHOT));

  expect(light.props.backgroundColor).toBe(COLOR_SCHEMES.light.surface);
  expect(dark.props.backgroundColor).toBe(COLOR_SCHEMES.dark.surface);
});

test('the root is the only click target, and opens Today', async () => {
  const { light } = await runHandler(createStore(SNAPSHOT));

  expect(listNodes(light).filter((node) => node.props.clickAction)).toEqual([light]);
  expect(light.props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'dayrung://today' },
  });
});

test('the label reads the whole list, including rows that do not fit', async () => {
  const store = createStore({ ...SNAPSHOT, moreCount: 2 });

  const { light } = await runHandler(store, { size: WIDGET_MIN_SIZE });

  expect(light.props.accessibilityLabel).toBe(
    'Today, Wednesday, 3 March. 1 of 5 done. Run at 07:00, done. Read at 21:30, not done. ' +
      'Pay rent, not done. 2 more',
  );
});

test('the smallest size shows the first open task and counts the rest', async () => {
  const store = createStore({ ...SNAPSHOT, moreCount: 2 });

  const { light } = await runHandler(store, { size: WIDGET_MIN_SIZE });

  expect(listTexts(light)).toEqual(['Wed 3 Mar', '1 of 5', '21:30', 'Read', '+4 more']);
});

test('a long title is truncated to one line', async () => {
  const title = 'W'.repeat(80);

  const { light } = await runHandler(createStore(buildWidgetSnapshot([buildWidgetItem(title)])));

  const titleNode = listNodes(light).find((node) => node.props.text === title);
  expect(titleNode?.props).toMatchObject({ maxLines: 1, truncate: 'END' });
});

test('says "All done" when every task is complete', async () => {
  const { light } = await runHandler(createStore(buildWidgetSnapshot([RUN])));

  expect(listTexts(light)).toEqual(['Today', 'Wed 3 Mar', 'All done', '07:00', 'Run']);
});

test('says "Nothing planned" on a day without tasks', async () => {
  const { light } = await runHandler(createStore(buildWidgetSnapshot([])));

  expect(listTexts(light)).toEqual(['Today', 'Wed 3 Mar', 'Nothing planned', 'Tap to add a task']);
});

test('draws the next day, unchecked, after local midnight', async () => {
  const store = createStore(
    buildWidgetSnapshot([RUN]),
    buildWidgetSnapshot([{ ...RUN, done: false }], { date: '2027-03-04' }),
  );

  // 00:30 on 4 March in Berlin.
  const { light } = await runHandler(store, {
    instant: '2027-03-03T23:30:00Z',
    timeZone: 'Europe/Berlin',
  });

  expect(listTexts(light)).toEqual(['Today', 'Thu 4 Mar', '0 of 1', '07:00', 'Run']);
});

test('says "Open Dayrung" when every snapshot is stale', async () => {
  const { light } = await runHandler(createStore({ ...SNAPSHOT, date: '2027-03-02' }));

  expect(listTexts(light)).toEqual(STALE_TEXTS);
});

test('says "Open Dayrung" when nothing is stored', async () => {
  const { light } = await runHandler(createFakeKeyValueStore());

  expect(listTexts(light)).toEqual(STALE_TEXTS);
});

test.each([
  ['is truncated', '[{"date":"2027-03-03","ite'],
  ['lacks fields', '[{"date":"2027-03-03"}]'],
  ['has an unknown color', JSON.stringify([SNAPSHOT]).replace('green', 'teal')],
])('says "Open Dayrung" when the stored value %s', async (_, storedValue) => {
  const { light } = await runHandler(createFakeKeyValueStore([['dayrung:widget', storedValue]]));

  expect(listTexts(light)).toEqual(STALE_TEXTS);
});

test('says "Open Dayrung" when the read fails', async () => {
  const store = createStore(SNAPSHOT);
  store.setFailure(() => true);

  const { light } = await runHandler(store);

  expect(listTexts(light)).toEqual(STALE_TEXTS);
});

test('reads one key and writes nothing', async () => {
  const store = createStore(SNAPSHOT);

  await runHandler(store);

  expect(store.operations).toEqual([{ method: 'getItem', key: 'dayrung:widget' }]);
});
