export const sessionCallables = {}
