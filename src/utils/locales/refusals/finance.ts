export const financeRefusals = {}
