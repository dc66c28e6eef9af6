export const supportRefusals = {}
