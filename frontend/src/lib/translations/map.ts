const tr = {};

const en: typeof tr = {};

export const map = { tr, en };
