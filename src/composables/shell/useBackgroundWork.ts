import { useNavigation } from '../navigation/useNavigation'

export function useBackgroundWork(): void {
  useNavigation().startCounting()
}
