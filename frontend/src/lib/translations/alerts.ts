const tr = {};

const en: typeof tr = {};

export const alerts = { tr, en };
