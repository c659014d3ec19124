const tr = {};

const en: typeof tr = {};

export const explore = { tr, en };
