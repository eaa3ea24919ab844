import { searchVideos } from './searchVideos';

const VIDEOS = [
  { title: '100 m, heat 1', markerLabels: 'Maya,Zoë' },
  { title: '100 m, heat 2', markerLabels: 'ليلى' },
  { title: 'Relay 🏃', markerLabels: '' },
];

it.each([
  [' ', ['100 m, heat 1', '100 m, heat 2', 'Relay 🏃']],
  ['100M', ['100 m, heat 1', '100 m, heat 2']],
  ['100 m heat 1', ['100 m, heat 1']],
  ['zoe', ['100 m, heat 1']],
  ['ليلى', ['100 m, heat 2']],
  ['🏃', ['Relay 🏃']],
  ['yazo', []],
])('returns the matches of query %j', (query, expectedTitles) => {
  expect(searchVideos(VIDEOS, query).map(({ title }) => title)).toEqual(expectedTitles);
});
