import { createSnippet } from './textMatches';

test('a snippet shows the words around the best match of a long paragraph', () => {
  const filler = 'İpler makaraya sarılır. '.repeat(20);
  const snippet = createSnippet(`Fener ${filler}Gece fener yakılır. ${filler}`, ['fener', 'yakil']);
  expect(snippet).toMatch(/^….{30,60}Gece fener yakılır\..{80,130}…$/);
});

test('a short paragraph is its own snippet', () => {
  expect(createSnippet('Gece fener yakılır.', ['fener'])).toBe('Gece fener yakılır.');
});
