export const catalogCallables = {}
