export const organisationRefusals = {}
