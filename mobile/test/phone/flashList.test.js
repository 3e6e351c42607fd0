import { FlashList } from '@shopify/flash-list';
import { RecyclerViewManager } from '@shopify/flash-list/dist/recyclerview/RecyclerViewManager';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef, useState } from 'react';
import { ScrollView, Text, View } from 'react-native';
import { numbered } from '../../../test-support/records';
import { drawDistanceFor, FIRST_DRAW, SPARE_ROWS } from '../../src/screens/chores/sink/listLimits';
import { wait } from './phone';

// What the sink assumes of FlashList beyond its documentation.

const ROWS = numbered(300);
let mounted = 0;

function Cell({ index, style, ...rest }) {
  const [serial] = useState(() => ++mounted);
  return (
    <View
      {...rest}
      testID="cell"
      cell={{ index, serial, top: style.top, item: rest.children[0].props.children }}
    />
  );
}

const cells = () => screen.getAllByTestId('cell').map(({ props }) => props.cell);
const cellOf = (item) => cells().find((cell) => cell.item === item);
const aList = (props) => (
  <FlashList
    data={ROWS}
    keyExtractor={(item) => item}
    renderItem={({ item }) => <Text>{item}</Text>}
    CellRendererComponent={Cell}
    maintainVisibleContentPosition={{ disabled: true }}
    {...props}
  />
);

async function scrollTo(y) {
  const size = (height) => ({ width: 390, height });
  fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {
    nativeEvent: { contentOffset: { x: 0, y }, contentSize: size(300 * 64), layoutMeasurement: size(700) },
  });
  await wait(600);
}

test('a cell is given its index, and its place as `top`, and stays with its item when that moves', async () => {
  const ref = createRef();
  render(aList({ ref }));
  await wait(200);
  const before = cellOf('Chore 1');
  screen.rerender(aList({ ref, data: [...ROWS.slice(1, 4), ROWS[0], ...ROWS.slice(4)] }));
  await wait(200);
  expect([before.top, cellOf('Chore 1')]).toEqual([0, { ...before, index: 3, top: 192 }]);
  expect([ref.current.getLayout(3), ref.current.getAbsoluteLastScrollOffset()]).toMatchObject([
    { y: 192, height: 64 },
    0,
  ]);
});

test.each([1, 2, 5])(
  '%d parked rows are drawn below the screen, even after scrolling up',
  async (travellers) => {
    const ref = createRef();
    render(aList({ ref, drawDistance: drawDistanceFor(travellers) }));
    await wait(200);
    for (const y of [3400, 3300, 3200, 3140]) await scrollTo(y);
    const { startIndex, endIndex } = ref.current.computeVisibleIndices();
    expect(startIndex).toBeGreaterThan(0);
    expect(Math.max(...cells().map(({ index }) => index))).toBeGreaterThanOrEqual(
      endIndex + SPARE_ROWS + travellers - 1,
    );
  },
);

test('a larger first batch draws the screen in fewer layouts', async () => {
  async function layoutsWith(overrideProps) {
    const itemLayouts = jest.spyOn(RecyclerViewManager.prototype, 'modifyChildrenLayout');
    render(aList({ overrideProps }));
    const count = itemLayouts.mock.calls.length;
    await wait(200);
    itemLayouts.mockRestore();
    return count;
  }
  expect(await layoutsWith(FIRST_DRAW)).toBeLessThan(await layoutsWith(undefined));
});
