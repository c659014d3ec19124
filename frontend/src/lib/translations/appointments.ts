const tr = {};

const en: typeof tr = {};

export const appointments = { tr, en };
