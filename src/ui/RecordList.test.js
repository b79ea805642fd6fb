import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createContext, lazy, startTransition, Suspense, useContext } from 'react';
import { Text } from 'react-native';
import RecordList from './RecordList';

const ONE_ID = ['Alnwick'];
const THREE_IDS = ['Alnwick', 'Bath', 'Cardiff'];
const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 120 } } };

/** Never loads, so a transition that renders it is not committed. */
const CommitBlocker = lazy(() => new Promise(() => {}));

const createRecords = (ids) => ids.map((id) => ({ id }));
const getRowTexts = () => screen.getAllByRole('text').map((row) => row.props.children);

test.each([
  ['removes', THREE_IDS, ONE_ID],
  ['adds', ONE_ID, THREE_IDS],
])(
  'handles a layout event before the commit of a transition that %s rows',
  (change, initialIds, nextIds) => {
    const createList = (ids, sibling) => (
      <Suspense>
        <RecordList data={createRecords(ids)} renderItem={({ item }) => <Text>{item.id}</Text>} />
        {sibling}
      </Suspense>
    );
    const updateInTransition = (list) => act(() => startTransition(() => screen.update(list)));
    render(createList(initialIds));

    updateInTransition(createList(nextIds, <CommitBlocker />));
    fireEvent(screen.getByText(initialIds.at(-1)), 'layout', LAYOUT_EVENT);
    expect(getRowTexts()).toEqual(initialIds);

    updateInTransition(createList(nextIds));
    expect(getRowTexts()).toEqual(nextIds);
  },
);

test('does not render a row after an urgent update has removed its record', () => {
  const RecordsContext = createContext(null);
  const Row = ({ index }) => <Text>{useContext(RecordsContext)[index].id}</Text>;
  const createList = (records) => (
    <RecordsContext value={records}>
      <RecordList data={records} renderItem={({ index }) => <Row index={index} />} />
    </RecordsContext>
  );
  render(createList(createRecords(THREE_IDS)));

  screen.update(createList(createRecords(ONE_ID)));
  expect(getRowTexts()).toEqual(ONE_ID);
});
