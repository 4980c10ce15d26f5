import { useWindowDimensions } from 'react-native';

const SHORTEST_UPRIGHT_PHONE = 560;

export function useIsOnItsSide(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height < SHORTEST_UPRIGHT_PHONE;
}
