const tr = {};

const en: typeof tr = {};

export const news = { tr, en };
