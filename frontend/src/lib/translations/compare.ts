const tr = {};

const en: typeof tr = {};

export const compare = { tr, en };
