const tr = {};

const en: typeof tr = {};

export const pdf = { tr, en };
