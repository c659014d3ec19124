const tr = {};

const en: typeof tr = {};

export const favourites = { tr, en };
