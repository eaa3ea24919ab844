import { createDefaultTitle, findTitleInFileName } from './videoTitles';

it('createDefaultTitle contains the local date and time', () => {
  expect(createDefaultTitle(new Date(2027, 0, 9, 7, 5).getTime())).toBe('Video 9 Jan, 07:05');
});

it.each([
  ['Relay  final.MOV', 'Relay final'],
  ['1000000033.mp4', null],
  ['785D0776-0382-424D-8C48-859F85C1DD48.mov', null],
  [null, null],
  [`${'🏃'.repeat(81)}.mp4`, '🏃'.repeat(80)],
])('findTitleInFileName(%j) returns %j', (fileName, expected) => {
  expect(findTitleInFileName(fileName)).toBe(expected);
});
