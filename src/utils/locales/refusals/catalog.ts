export const catalogRefusals = {}
