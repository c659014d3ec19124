const tr = {};

const en: typeof tr = {};

export const institutions = { tr, en };
