const tr = {};

const en: typeof tr = {};

export const legislation = { tr, en };
