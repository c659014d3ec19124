export interface LocalAlert {
  title: string;
  body: string;
  data: Record<string, unknown>;
}

/** Opens a news item of the bundled dataset. */
export const SAMPLE_ALERT: LocalAlert = {
  title: 'Deneme bildirimi',
  body: 'Haberi açmak için dokunun.',
  data: { type: 'news', id: 'iklim-kanunu-yayimlandi' },
};
