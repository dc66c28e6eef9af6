export * as auth from './auth'
export * as firestore from './firestore'
