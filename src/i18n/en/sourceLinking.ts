export const sourceLinking = {};
