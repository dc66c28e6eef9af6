export const supportCallables = {}
