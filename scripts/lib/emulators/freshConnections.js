// Loaded into firebase-tools. With all functions in one process, it names the next function in a message and then sends
// the request. On a connection that is already open, the request can overtake the message and reach the wrong function.
import http from 'node:http'

http.globalAgent = new http.Agent({ keepAlive: false })
