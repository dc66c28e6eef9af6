export { compareListings, surestFirst } from './compare'
export { ListingIndex } from './listingIndex'
export type { Comparison, Listing, Match, MatchReason, Verdict } from './types'
