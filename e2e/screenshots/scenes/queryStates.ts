import type { PageOptions } from '../../lib/preview';
import type { Scene } from '../scene';

/** Each screen with a fragment of the SQL that it waits for. */
const SCREENS = [
  { name: 'districts', route: '/districts', sqlFragment: 'FROM units' },
  { name: 'province', route: '/provinces/63', sqlFragment: 'FROM units' },
  { name: 'people', route: '/people', sqlFragment: 'FROM people' },
  { name: 'library', route: '/legislation', sqlFragment: 'FROM documents' },
  { name: 'document', route: '/documents/kanun-5442', sqlFragment: 'FROM documents' },
  { name: 'news', route: '/news', sqlFragment: 'FROM news' },
  { name: 'search', route: '/search?q=bolu', sqlFragment: 'searchText(' },
];

function createFaultOptions(kind: 'stalledSql' | 'failingSql', sqlFragment: string): PageOptions {
  const script = `localStorage.setItem('salname.preview.${kind}', ${JSON.stringify(sqlFragment)})`;
  return { beforeLoad: (page) => page.addInitScript(script) };
}

export const scenes: Scene[] = SCREENS.flatMap(({ name, route, sqlFragment }) => [
  { name: `query-loading-${name}`, route, options: createFaultOptions('stalledSql', sqlFragment) },
  { name: `query-error-${name}`, route, options: createFaultOptions('failingSql', sqlFragment) },
]);
