export const felling = {};
