import { formatLikeInNames, formatLikeInSentence } from './likeInSummary';

test.each([
  [[], false, 0, 'No like-ins yet', 'No like-ins yet'],
  [[], false, 1, '1 person likes it', '1 person likes it'],
  [[], true, 1, 'You like it', 'You'],
  [[], true, 3, 'You and 2 more like it', 'You + 2'],
  [['Marco'], false, 1, 'Marco likes it', 'Marco'],
  [['Marco'], true, 2, 'You and Marco like it', 'You, Marco'],
  [['Marco', 'Leila'], false, 2, 'Marco and Leila like it', 'Marco, Leila'],
  [['Marco', 'Leila', 'Tom'], true, 5, 'Marco, Leila and 3 more like it', 'Marco, Leila + 3'],
])('friends %j, viewer %s, count %d', (friendNames, isLikedByViewer, likeInCount, ...expected) => {
  const summary = { friendNames, isLikedByViewer, likeInCount };
  expect([formatLikeInSentence(summary), formatLikeInNames(summary)]).toEqual(expected);
});
