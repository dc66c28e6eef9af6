export const financeCallables = {}
