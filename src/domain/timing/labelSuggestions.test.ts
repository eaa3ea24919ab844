import { createTestMarkers } from '@dev/testing/videos/testMarkers';

import { listLabelSuggestions } from './labelSuggestions';

const markers = createTestMarkers([
  ['lap', 10],
  ['finish', 30],
  ['finish', 20, 'Maya'],
]);
const [lap, finish] = markers;

it("offers the video's labels before recent ones, without duplicates", () => {
  expect(listLabelSuggestions(lap, markers, ['Jonas', 'maya'], '')).toEqual(['Maya', 'Jonas']);
});

it('offers a finish no label that another finish has', () => {
  expect(listLabelSuggestions(finish, markers, ['Jonas', 'Maya'], '')).toEqual(['Jonas']);
});

it('filters by the query, ignoring case', () => {
  expect(listLabelSuggestions(lap, markers, ['Jonas', 'Nadia'], 'NA')).toEqual(['Jonas', 'Nadia']);
});
