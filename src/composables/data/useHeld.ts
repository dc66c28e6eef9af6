import { computed, type ComputedRef } from 'vue'

/** Follows `read`, but stays at its last value for as long as `holds` says so. */
export function useHeld<Value>(read: () => Value, holds: (last: Value) => boolean): ComputedRef<Value> {
  return computed((last) => (last && holds(last) ? last : read()))
}
