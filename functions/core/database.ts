import { getApps, initializeApp } from 'firebase-admin/app'
import { getFirestore, type Firestore } from 'firebase-admin/firestore'

/** Connects at first use, so that a command can start the emulator or choose a project beforehand. */
export function database(): Firestore {
  // The Functions SDK may already have made an app of its own, under another name.
  if (!getApps().some((app) => app.name === '[DEFAULT]')) initializeApp()
  return getFirestore()
}

export function newId(): string {
  return database().collection('ids').doc().id
}
