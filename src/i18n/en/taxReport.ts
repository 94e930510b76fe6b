export const taxReport = {};
