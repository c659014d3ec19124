const tr = {};

const en: typeof tr = {};

export const sync = { tr, en };
