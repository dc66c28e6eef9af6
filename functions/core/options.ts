import { setGlobalOptions } from 'firebase-functions/options'

// A whole CPU lets one instance serve requests side by side, which the queues in `transact` rely on.
setGlobalOptions({ region: process.env.PROCUREMENT_REGION, memory: '512MiB', cpu: 1, maxInstances: 20 })
