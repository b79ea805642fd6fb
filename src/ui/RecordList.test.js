import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createContext, lazy, startTransition, Suspense, useContext } from 'react';
import { Text } from 'react-native';
import RecordList from './RecordList';

const THREE_RECORDS = [{ id: 'Alnwick' }, { id: 'Bath' }, { id: 'Cardiff' }];
const ONE_RECORD = THREE_RECORDS.slice(0, 1);
const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 120 } } };

/** Never loads, so a transition that renders it is not committed. */
const CommitBlocker = lazy(() => new Promise(() => {}));

const getRowTexts = () => screen.getAllByRole('text').map((row) => row.props.children);
const updateInTransition = (element) => act(() => startTransition(() => screen.update(element)));
const createList = (records, sibling) => (
  <Suspense>
    <RecordList data={records} renderItem={({ item }) => <Text>{item.id}</Text>} />
    {sibling}
  </Suspense>
);

test('handles the layout event of a row that an uncommitted transition removes', () => {
  render(createList(THREE_RECORDS));

  updateInTransition(createList(ONE_RECORD, <CommitBlocker />));
  fireEvent(screen.getByText('Cardiff'), 'layout', LAYOUT_EVENT);
  expect(getRowTexts()).toEqual(['Alnwick', 'Bath', 'Cardiff']);

  updateInTransition(createList(ONE_RECORD));
  expect(getRowTexts()).toEqual(['Alnwick']);
});

test('keeps its rows when an urgent update interrupts a transition that adds rows', () => {
  render(createList(THREE_RECORDS));
  screen.update(createList(ONE_RECORD));

  updateInTransition(createList(THREE_RECORDS, <CommitBlocker />));
  screen.update(createList(ONE_RECORD));
  expect(getRowTexts()).toEqual(['Alnwick']);

  updateInTransition(createList(THREE_RECORDS));
  expect(getRowTexts()).toEqual(['Alnwick', 'Bath', 'Cardiff']);
});

test('does not render a row after an urgent update has removed its record', () => {
  const RecordsContext = createContext(null);
  const Row = ({ index }) => <Text>{useContext(RecordsContext)[index].id}</Text>;
  const createContextList = (records) => (
    <RecordsContext value={records}>
      <RecordList data={records} renderItem={({ index }) => <Row index={index} />} />
    </RecordsContext>
  );
  render(createContextList(THREE_RECORDS));

  screen.update(createContextList(ONE_RECORD));
  expect(getRowTexts()).toEqual(['Alnwick']);
});
