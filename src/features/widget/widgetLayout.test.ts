import * as fc from 'fast-check';

import { buildWidgetItem, buildWidgetSnapshot } from '../../../test/factories/widgetFactories';
import { WIDGET_MIN_SIZE } from './widgetConfig';
import { calculateLayout, fitRows } from './widgetLayout';

const THREE_ROW_LAYOUT = calculateLayout({ width: 350, height: 150 }, 1);

/** Each item's title is its index. */
function buildSnapshot(doneStates: boolean[], moreCount = 0) {
  const items = doneStates.map((done, index) => buildWidgetItem(String(index), { done }));
  return buildWidgetSnapshot(items, { moreCount });
}

test('six rows and the footer fit a height of 230', () => {
  const snapshot = buildSnapshot([false, false, false, false, false, false], 1);

  const { items } = fitRows(snapshot, calculateLayout({ width: 350, height: 230 }, 1));

  expect(items).toEqual(snapshot.items);
});

test('the earliest completed rows are omitted first', () => {
  const { items } = fitRows(buildSnapshot([false, true, true, true, false]), THREE_ROW_LAYOUT);

  expect(items.map((item) => item.title)).toEqual(['0', '3', '4']);
});

test('the latest open rows are omitted once no completed row is left', () => {
  const { items } = fitRows(buildSnapshot([false, true, false, false, false]), THREE_ROW_LAYOUT);

  expect(items.map((item) => item.title)).toEqual(['0', '2', '3']);
});

test('moreCount includes the rows that do not fit', () => {
  const snapshot = buildSnapshot([false, false, false, false, false, false], 4);

  expect(fitRows(snapshot, THREE_ROW_LAYOUT).moreCount).toBe(7);
});

test('the rows and the footer never exceed the list height', () => {
  const property = fc.property(
    fc.record({
      width: fc.integer({ min: WIDGET_MIN_SIZE.width, max: 700 }),
      height: fc.integer({ min: WIDGET_MIN_SIZE.height, max: 500 }),
    }),
    fc.constantFrom(0.85, 1, 1.15, 1.3, 2),
    fc.array(fc.boolean(), { minLength: 1, maxLength: 6 }),
    fc.nat(2),
    (size, fontScale, doneStates, storedMoreCount) => {
      const layout = calculateLayout(size, fontScale);

      const rows = fitRows(buildSnapshot(doneStates, storedMoreCount), layout);

      const footerHeight = rows.moreCount > 0 ? layout.footerHeight : 0;
      const usedHeight = rows.items.length * rows.rowHeight + footerHeight;
      expect(usedHeight).toBeLessThanOrEqual(layout.listHeight + 0.001);
    },
  );

  fc.assert(property, { seed: 2027, numRuns: 1000 });
});
