import {
  useIsFocused,
  useNavigationState,
  useRoute,
  type ParamListBase,
  type TabNavigationState,
} from '@react-navigation/native';

/** Whether the current tab is focused, or preloaded because its button is being pressed. */
export function useIsTabActive(): boolean {
  const { key } = useRoute();
  const isPreloaded = useNavigationState((state) =>
    (state as TabNavigationState<ParamListBase>).preloadedRouteKeys.includes(key),
  );
  return useIsFocused() || isPreloaded;
}
