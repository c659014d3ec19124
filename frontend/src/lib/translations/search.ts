const tr = {};

const en: typeof tr = {};

export const search = { tr, en };
