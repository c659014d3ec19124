const tr = {};

const en: typeof tr = {};

export const people = { tr, en };
