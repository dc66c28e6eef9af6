export const organisationCallables = {}
