import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'news', route: '/news' },
  {
    name: 'news-articles',
    route: '/news',
    prepare: (page, pickText) => page.getByRole('radio', { name: pickText('Makaleler', 'Articles') }).click(),
  },
  {
    name: 'news-items',
    route: '/news',
    height: 1300,
    prepare: (page, pickText) => page.getByRole('radio', { name: pickText('Haberler', 'News') }).click(),
  },
  { name: 'news-no-matches', route: '/news', prepare: (page) => page.getByRole('textbox').fill('zzzz') },
  { name: 'news-item', route: '/news/hasbaglar-koyu-kigiya-baglandi', height: 1100 },
  { name: 'news-appointments', route: '/news/41-ile-vali-atandi', height: 1500 },
  {
    name: 'news-of-unit',
    route: '/provinces/34',
    prepare: (page, pickText) =>
      page
        .getByRole('heading', { name: pickText('Haberler ve makaleler', 'News and articles') })
        .evaluate((heading) => heading.scrollIntoView({ block: 'center' })),
  },
  { name: 'news-article', route: '/news/mulki-idare-nasil-isler' },
];
