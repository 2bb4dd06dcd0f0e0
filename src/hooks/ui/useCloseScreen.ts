import {
  CommonActions,
  getFocusedRouteNameFromRoute,
  StackActions,
  useNavigation,
  type NavigationAction,
} from '@react-navigation/native';

/** Marks a navigation that follows a save, and so needs no "Discard your changes?" prompt. */
export function markAfterSave<Action extends NavigationAction>(action: Action): Action {
  return { ...action, isAfterSave: true };
}

export function isAfterSave(action: NavigationAction): boolean {
  return 'isAfterSave' in action;
}

/** Returns a function that closes the current screen or sheet once its work is saved. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.dispatch(markAfterSave(CommonActions.goBack()));
  };
}

/** Returns a function that closes every screen and sheet and shows Day Log. */
export function useReturnToDayLog(): () => void {
  const navigation = useNavigation();
  return () => {
    const tabs = navigation.getState()?.routes.find(({ name }) => name === 'Tabs');
    const isSelected = tabs && (getFocusedRouteNameFromRoute(tabs) ?? 'DayLog') === 'DayLog';
    // A `screen` parameter costs the tab navigator a second render.
    const params = isSelected ? undefined : { screen: 'DayLog' };
    navigation.dispatch(markAfterSave(StackActions.popTo('Tabs', params)));
  };
}

/** Returns a function that closes a deleted food's form, and its detail if that is beneath. */
export function useCloseDeletedFood(): () => void {
  const navigation = useNavigation();
  return () => {
    const isAboveDetail = navigation.getState()?.routes.at(-2)?.name === 'FoodDetail';
    navigation.dispatch(markAfterSave(StackActions.pop(isAboveDetail ? 2 : 1)));
  };
}
