import { initializeApp } from 'firebase/app'
import { inMemoryPersistence, onAuthStateChanged, updateCurrentUser } from 'firebase/auth'
import { memoryLocalCache, memoryLruGarbageCollector } from 'firebase/firestore'
import { app, auth, openAuth } from './app'
import { listenOn, openClient, type OnError, type OnSnapshot, type Source } from './client'

// A Firebase app has one Firestore client and so one cache. This twin follows the same user, and keeps nothing on disk.
const twin = initializeApp(app.options, 'transient')
const twinAuth = openAuth(twin, inMemoryPersistence)
/** A query made before this would be refused. */
export const signedIn = updateCurrentUser(twinAuth, auth.currentUser)
onAuthStateChanged(auth, (user) => updateCurrentUser(twinAuth, user))

// Rows outlast their listener, so that coming back to a list asks only for what has changed.
const db = openClient(twin, memoryLocalCache({ garbageCollector: memoryLruGarbageCollector() }))

export function listen<Row>(source: Source, onSnapshot: OnSnapshot<Row>, onError: OnError): () => void {
  return listenOn(db, source, onSnapshot, onError)
}
