const tr = {};

const en: typeof tr = {};

export const units = { tr, en };
