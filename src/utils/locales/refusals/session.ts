export const sessionRefusals = {}
