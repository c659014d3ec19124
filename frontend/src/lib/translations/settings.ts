const tr = {};

const en: typeof tr = {};

export const settings = { tr, en };
